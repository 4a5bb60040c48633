/** What a user does to the kit's controls, found by their visible labels. */
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

/** Does not await the handler's promise, which may itself wait for the answer to a dialog. */
async function dispatchEvent(element, eventName: string, ...eventArguments: unknown[]) {
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function press(name: string | RegExp, role = 'button') {
  const elements = await screen.findAllByRole(role, { name });
  await dispatchEvent(elements.at(-1), 'press');
}

export const pressTab = (name: string) => press(name, 'tab');

export const pressChip = (name: string | RegExp) => press(name, 'radio');

export async function pressMenuAction(name: string) {
  await press('More actions');
  await press(name);
}

export async function confirmDialog(name: string) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await dispatchEvent(dialog.getByRole('button', { name }), 'press');
}

export async function fillField(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await dispatchEvent(inputs.at(-1), 'changeText', text);
}

/** Picks `YYYY-MM-DD` in a `DateField` or `HH:mm` in a `TimeField`. */
export async function pickDateTime(label: string, value: string) {
  await press(label);
  const date = parseISO(value.includes(':') ? `2000-01-01T${value}` : value);
  await dispatchEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
}

export async function pickRecord(label: string, recordName: string | RegExp) {
  await press(label);
  const sheet = within(await screen.findByTestId('bottom-sheet'));
  const row = await sheet.findByRole('button', { name: recordName });
  await dispatchEvent(row, 'press');
}

export async function selectOption(label: string, value: string | number) {
  if (Platform.OS === 'ios') await press(label);
  const picker = await screen.findByTestId(`select-${label}`);
  await dispatchEvent(picker, 'valueChange', String(value));
  if (Platform.OS === 'ios') await press('Done');
}

export async function setOnline(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({ isConnected }));
}
