import { thisPhone } from './src/api/phone';
import { AppProviders } from './src/component/common/AppProviders';
import { RootStack } from './src/navigation/RootStack';

const phone = thisPhone();

export default function App() {
  return (
    <AppProviders phone={phone}>
      <RootStack />
    </AppProviders>
  );
}
