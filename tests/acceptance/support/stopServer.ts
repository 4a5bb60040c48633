export default async function stopServer() {
  await globalThis.temporaryServer?.stop();
}
