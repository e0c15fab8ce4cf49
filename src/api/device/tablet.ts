export { isTablet } from 'react-native-device-info';
