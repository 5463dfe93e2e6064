import { screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { Text } from 'react-native';

import { noAds } from '@/services/ads/adBanner';
import { lateAd, rejectingAd, silentAd } from '@/testing/adBanners';
import { addFillUp, launch, press, rows, settle, shows } from '@/testing/phone';
import { records } from '@/testing/records';

const slot = () => screen.getByTestId('ad-slot');
const late = () => lateAd(<Text>An ad</Text>, 60_000);

test.each([
  ['the shipped banner', noAds],
  ['a late one', late()],
  ['one that rejects', rejectingAd],
  ['one that never answers', silentAd],
])('%s takes no height and blocks nothing', async (_name, adBanner) => {
  await launch(records(), { adBanner });
  await addFillUp('100', '20');
  expect(rows()).toHaveLength(1);
  expect(slot()).toBeEmptyElement();
  expect(slot().props.style).toBeFalsy();
});

test('a ready banner has a fixed height, lies over nothing, and is on tabs only', async () => {
  await launch(records(), { adBanner: late() });
  await settle(60_000);
  expect(slot()).toHaveTextContent('An ad');
  expect(slot()).toHaveStyle({ height: 50 });
  expect(slot()).not.toHaveStyle({ position: 'absolute' });
  await press('Add fill-up');
  expect(shows('An ad')).toBe(false);
});

test.each([{}, { isConnected: false }])('with the network state %j no banner is requested', async (state) => {
  useNetworkState.mockReturnValue(state);
  const adBanner = { load: jest.fn() };
  await launch(records(), { adBanner });
  expect(adBanner.load).not.toHaveBeenCalled();
});

test('going offline hides a banner that had loaded', async () => {
  await launch(records(), { adBanner: late() });
  await settle(60_000);
  useNetworkState.mockReturnValue({ isConnected: false });
  await press('Stats');
  expect(slot()).toBeEmptyElement();
});
