import { BackHandler } from 'react-native';

/** Takes the system's Back ahead of whatever took it earlier, until the function that this gives is called. */
export function takeBack(onBack: () => void, _options?: { isStep: boolean }): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
  return () => subscription.remove();
}

/** On a phone, the navigator takes Back by itself. */
export function setScreensBack(_depth: number, _goBack: () => void): void {}
