import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { delay } from 'msw';

import { httpClient } from '@/lib/http/client';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeSockets } from '@/tests/support/fakeSocket';

/** Longer than the time for which live events are coalesced. */
const EVENT_HANDLING_DELAY_MS = 500;

/** Opens the party list, whose request times out after the socket's first event has arrived. */
async function timeOutFirstRequest() {
  const sendRequest = httpClient.request;
  const heldRequests = [];
  jest.spyOn(httpClient, 'request').mockImplementation((config) =>
    config.url === '/parties'
      ? new Promise((resolve, reject) => {
          heldRequests.push({ reject, release: () => resolve(sendRequest(config)) });
        })
      : sendRequest(config),
  );
  const { sockets, openSocket } = createFakeSockets();
  await renderScreen('/parties', { services: { openSocket } });
  await waitFor(() => expect(heldRequests).toHaveLength(1));

  sockets[0].receiveEvent(null);
  await act(() => delay(EVENT_HANDLING_DELAY_MS));
  await act(async () => heldRequests[0].reject(new AxiosError('', AxiosError.ECONNABORTED)));
  await waitFor(() => expect(heldRequests).toHaveLength(2));
  return heldRequests[1];
}

afterEach(() => jest.mocked(httpClient.request).mockRestore());

it('shows a timeout while a live event repeats the request', async () => {
  await timeOutFirstRequest();

  expect(screen.getByText(/The server cannot be reached/)).toBeVisible();
});

it('replaces the timeout with the response to the repeated request', async () => {
  const repeatedRequest = await timeOutFirstRequest();

  repeatedRequest.release();

  expect(await screen.findByText('No parties yet')).toBeVisible();
});
