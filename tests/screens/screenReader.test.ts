import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Switch } from 'react-native';

import { failNextRequest } from '@/tests/server';
import { renderScreen } from '@/tests/server/renderScreen';
import { confirmDialog, fillField, press } from '@/tests/support/interactions';

const SWITCHER_NAME = /Switch company/i;
const { announceForAccessibility } = AccessibilityInfo;

describe('focus', () => {
  it('cannot reach the screen under a sheet', async () => {
    await renderScreen('/parties');

    await press(SWITCHER_NAME);

    expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  });

  it('returns to the screen when the escape gesture closes a sheet', async () => {
    await renderScreen('/parties');
    await press(SWITCHER_NAME);

    await act(async () => fireEvent(screen.getByTestId('bottom-sheet'), 'accessibilityEscape'));

    expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  it('stays in a dialog until it closes', async () => {
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');

    await press('Back');
    await screen.findByTestId('confirm-dialog');
    expect(screen.queryByLabelText('Name')).toBeNull();

    await confirmDialog('Keep editing');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  it('speak the snackbar', async () => {
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');

    await press('Save');

    await screen.findByText('Party saved');
    expect(announceForAccessibility).toHaveBeenCalledWith('Party saved');
  });

  it('say that a form is invalid', async () => {
    await renderScreen('/parties/new');

    await press('Save');

    expect(announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/not valid/));
  });

  it('speak the error of a failed save', async () => {
    failNextRequest('post', '/parties', 500, 'server_error');
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');

    await press('Save');

    const alert = await screen.findByRole('alert');
    expect(announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
  });
});

it('reads the error of an input with the input', async () => {
  await renderScreen('/parties/new');

  await press('Save');

  expect(await screen.findByHintText('This field is required.')).toBe(
    screen.getByLabelText('Name'),
  );
});

it('names a switch by the prop that the native view reads', async () => {
  await renderScreen('/settings');

  const labels = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel);

  expect(labels).not.toContain(undefined);
});
