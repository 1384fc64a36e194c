/// <reference types="vite/client" />
import { AppRegistry } from 'react-native';
import iconFont from 'react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import App from '../App';
import { name } from '../app.json';
import { language } from '../src/component/common/format';

const icons = new FontFace('MaterialCommunityIcons', `url(${iconFont})`, { display: 'block' });
document.fonts.add(icons);
void icons.load();
document.documentElement.lang = language;

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
