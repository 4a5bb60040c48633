/** Keeps a socket open while the app is in the foreground, and refetches what its events name. */
import type { DeviceServices } from '@/lib/device';
import type { AppStore, RootState } from '@/store';
import { api } from '@/store/api';
import type { Tag } from '@/store/api/tags';
import { queueResumed } from '@/store/uploads/uploadsSlice';

import { getEventTags } from './eventTags';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Events within this time cause one refetch. */
const COALESCING_DELAY_MS = 300;
/** The session or the membership has ended. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

/** The delay is randomised, so that phones do not all reconnect at once after a server restart. */
export function getReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Returns the socket's first message, or null while no socket should be open. */
function selectCredentials({ session, connectivity, api: apiState }: RootState): string | null {
  if (!session.token || !connectivity.isOnline || !apiState.config.focused) return null;
  return JSON.stringify({ token: session.token, companyId: session.companyId });
}

/** Connects, and reconnects until the returned function is called. */
function openConnection(store: AppStore, services: DeviceServices, credentials: string) {
  const staleTags = new Set<Tag>();
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefetch(tags: readonly Tag[]) {
    tags.forEach((tag) => staleTags.add(tag));
    refetchTimer ??= setTimeout(() => {
      refetchTimer = undefined;
      store.dispatch(api.util.invalidateTags([...staleTags]));
      staleTags.clear();
    }, COALESCING_DELAY_MS);
  }

  function connectSocket() {
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(credentials);
    socket.onmessage = ({ data }) => {
      // A network can lose its route to the server and regain it without ever disconnecting.
      if (failureCount > 0) store.dispatch(queueResumed());
      failureCount = 0;
      scheduleRefetch(getEventTags(JSON.parse(data)));
    };
    socket.onclose = ({ code }) => {
      // The answer to `GET /me` then signs the user out, or closes the company.
      if (REFUSAL_CLOSE_CODES.includes(code)) scheduleRefetch(['Me']);
      reconnectTimer = setTimeout(connectSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    clearTimeout(refetchTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

/** Returns a function that stops the updates. */
export function startLiveUpdates(store: AppStore, services: DeviceServices): () => void {
  let openCredentials: string | null = null;
  let closeConnection: (() => void) | undefined;

  function syncConnection() {
    const credentials = selectCredentials(store.getState());
    if (credentials === openCredentials) return;
    openCredentials = credentials;
    closeConnection?.();
    closeConnection = credentials ? openConnection(store, services, credentials) : undefined;
  }

  syncConnection();
  const unsubscribe = store.subscribe(syncConnection);
  return () => {
    unsubscribe();
    closeConnection?.();
  };
}
