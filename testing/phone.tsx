import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';

import { disk } from './fakeFileSystem';
import { MemoryDatabase } from './memoryDatabase';

/** Lets promises, effects and animations run their course. */
export const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(stored, services = {}) {
  const database = stored instanceof MemoryDatabase ? stored : new MemoryDatabase(stored);
  render(<App openRepository={database.open} {...services} />);
  await settle();
  return database;
}

/** Presses the controls with these accessible names, in turn. */
export async function press(...names) {
  for (const name of names) {
    const control = screen.getByRole(/^(button|tab|radio|switch)$/, { name });
    await act(async () => void fireEvent.press(control));
    await settle();
  }
}

export async function type(fields) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** What the system's file picker will hand over, each time that it is opened. */
export function willPick(contents, name = 'picked') {
  const uri = `file:///${name}`;
  getDocumentAsync.mockImplementation(async () => {
    disk.set(uri, contents);
    return { canceled: false, assets: [{ uri, name, size: contents.length }] };
  });
  return uri;
}

/** Presses a button that saves a file, and on Android chooses to share it. */
export function share(button) {
  return press(button, ...(Platform.OS === 'android' ? ['Send with another app'] : []));
}

export async function addFillUp(Odometer, Volume, ...switches) {
  await press('Add fill-up');
  await type({ Odometer, Volume, Price: '1.80' });
  await press(...switches, 'Save');
}

export const stat = (id) => screen.getByTestId(`stat-${id}`);
export const textOf = (element) => (typeof element === 'string' ? element : element.children.map(textOf).join(''));

/** Presses a chart this far from its left edge, or drags across it through several places. */
export function touchChart(chart, x, ...further) {
  const moves = further.map((place) => ({ state: State.ACTIVE, x: place }));
  const gesture = getByGestureTestId(`${chart}-${further.length > 0 ? 'drag' : 'tap'}`);
  act(() => fireGestureHandler(gesture, [{ state: State.BEGAN, x }, { state: State.ACTIVE, x }, ...moves]));
}

/** What a screen reader has been asked to say since the last call, each after the one before. */
export function said() {
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  return calls.splice(0).map(([message, { queue }]) => (queue ? message : `Interrupting: ${message}`));
}

function topOf(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent);
}

/** From the top down. The list reuses its cells in any order. */
export const rows = () => screen.queryAllByTestId('fill-up-row').sort((a, b) => topOf(a) - topOf(b));
export const shows = (text) => screen.queryByText(text) !== null;

/** Chooses a day in the platform's own picker, and returns what the picker was given. */
export async function pickDate(moment, label = 'Date') {
  let picker;
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    await press(label);
    picker = open.mock.lastCall[0];
  } else {
    if (shows('Choose a date')) await press(label);
    picker = screen.UNSAFE_getByProps({ display: 'compact', accessibilityLabel: label }).props;
  }
  await act(async () => picker.onValueChange({}, moment));
  await settle();
  return picker;
}

/** What heads the Log, as in "Latest 6.0 · Average 6.3". */
export function logSummary() {
  const texts = within(screen.getByTestId('log-summary')).getAllByText(/./).map(textOf);
  return texts.join('').replace(/(\d)([A-Z])/, '$1 · $2');
}

/** The price in the row that is not chosen. */
export const workedOutPrice = () => textOf(screen.getByTestId('worked-out-price'));
