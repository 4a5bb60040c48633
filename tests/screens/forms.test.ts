import { act, fireEvent, screen } from '@testing-library/react-native';

import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { recordRequests } from '@/tests/server';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, setOnline } from '@/tests/support/interactions';

// Every field draws one `FieldFrame`, so its calls count the renders of the fields.
jest.mock('@/components/ui/form/FieldFrame', () => ({
  FieldFrame: jest.fn(jest.requireActual('@/components/ui/form/FieldFrame').FieldFrame),
}));

function getRenderedLabels(): string[] {
  return [...new Set(jest.mocked(FieldFrame).mock.calls.map(([{ label }]) => label))];
}

async function pressReturnKey(label: string) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

describe('typing', () => {
  it.each([
    ['/parties/new', 'Name'],
    ['/contracts/new', 'Total amount'],
    ['/contracts/new', 'Notes'],
  ])('in %s renders only the field "%s"', async (path, label) => {
    await renderScreen(path);
    await screen.findByLabelText(label);
    jest.mocked(FieldFrame).mockClear();

    await fillField(label, '4');
    await fillField(label, '45');

    expect(getRenderedLabels()).toEqual([label]);
  });
});

describe('the done key', () => {
  it('submits the form', async () => {
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');

    await pressReturnKey('Civil ID');

    expect(await screen.findByText('Party saved')).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    const requests = recordRequests('post', '/parties');
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');
    await setOnline(false);

    await pressReturnKey('Civil ID');

    expect(requests).toEqual([]);
  });
});
