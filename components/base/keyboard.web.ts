// The phones' keyboard library does nothing in a browser.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
