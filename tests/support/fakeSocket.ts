/** A socket that connects to nothing. A test plays the server through its methods. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receiveEvent(entity: string | null) {
    this.onmessage({ data: JSON.stringify({ entity, entityId: null }) });
  }
}

export function createFakeSockets() {
  const sockets: FakeSocket[] = [];

  function openSocket(url: string) {
    sockets.push(new FakeSocket(url));
    return sockets.at(-1) as unknown as WebSocket;
  }

  return { sockets, openSocket };
}
