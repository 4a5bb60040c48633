import { act, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import { BackHandler } from 'react-native';

import { server } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { PASSWORD, user } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen, renderSignedOut } from '@/tests/server/renderScreen';
import { fillField, press, pressTab } from '@/tests/support/interactions';

describe("Android's back button", () => {
  let backHandlers: (() => boolean)[];

  beforeEach(() => {
    backHandlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      backHandlers.unshift(handler);
      return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
    });
  });

  const pressBackButton = () => act(async () => void backHandlers.some((handler) => handler()));

  it('closes a sheet and keeps its screen', async () => {
    const { id, name } = parties.add();
    await renderScreen(`/parties/${id}`);
    await press('More actions');

    await pressBackButton();

    expect(screen.queryByTestId('bottom-sheet')).toBeNull();
    expect(screen.getByText(name)).toBeVisible();
  });

  it('asks before it leaves a form with input', async () => {
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');

    await pressBackButton();

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('keeps a form open while it is being sent', async () => {
    let releaseResponse;
    server.use(
      http.post(`${API_URL}/parties`, () => new Promise((resolve) => (releaseResponse = resolve))),
    );
    await renderScreen('/parties/new');
    await fillField('Name', 'Dana Trading');
    await press('Save');
    await waitFor(() => expect(releaseResponse).toBeDefined());

    await pressBackButton();
    await act(async () => releaseResponse(Response.error()));

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Trading');
  });
});

describe('a link', () => {
  let linkSpy: jest.SpyInstance;

  afterEach(() => linkSpy.mockRestore());

  async function signInAfterLink(path: string) {
    linkSpy = jest.spyOn(jest.requireMock('expo-linking'), 'useLinkingURL');
    linkSpy.mockReturnValue(`liwan:/${path}`);
    await renderSignedOut(path);
    await fillField('Email', user.email);
    await fillField('Password', PASSWORD);
    await press('Sign in');
    await press(/Marsa Real Estate/);
  }

  it('is followed after signing in', async () => {
    const { id, name } = parties.add();

    await signInAfterLink(`/parties/${id}`);

    expect(await screen.findByText(name)).toBeVisible();
  });

  it('leads back to Home', async () => {
    await signInAfterLink('/parties/new');
    await screen.findByLabelText('Name');

    await press('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

it("labels the button above iOS's number pad in the app's language", async () => {
  await renderScreen('/parties/new', { language: 'ar' });

  expect(await screen.findByLabelText('الهاتف')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'التالي',
  );
});

it("applies the chosen appearance to the platform's pickers", async () => {
  const setColorScheme = jest.fn();
  await renderScreen('/settings', { appearance: 'system', services: { setColorScheme } });

  await pressTab('Dark');

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
