export { View as DeviceRoot } from 'react-native';
