export default async function tearDownScenario() {
  await globalThis.stopServer();
}
