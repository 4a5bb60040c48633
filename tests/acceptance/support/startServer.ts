import { startTemporaryServer } from '../../../dev/temporaryServer';

export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.ACCEPTANCE_API_URL = globalThis.temporaryServer.apiUrl;
}
