// The chart library throws at import without a gradient package. The app draws no gradient.
export { View as LinearGradient } from 'react-native';
