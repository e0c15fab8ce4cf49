// gifted-charts refuses to load without a gradient package. No chart here draws a gradient.
export { View as default, View as LinearGradient } from 'react-native';
