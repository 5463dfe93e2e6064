import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { MemoryDatabase } from '@/services/storage/memory';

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

export async function addFillUp(Odometer, Volume, ...switches) {
  await press('Add fill-up');
  await type({ Odometer, Volume, Price: '1.80' });
  await press(...switches, 'Save');
}

export const stat = (id) => screen.getByTestId(`stat-${id}`);
export const rows = () => screen.queryAllByTestId('fill-up-row');
export const shows = (text) => screen.queryByText(text) !== null;
