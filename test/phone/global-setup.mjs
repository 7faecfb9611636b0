// Jest would compile test/support to CommonJS, which has no `import.meta`.
import '@swc-node/register/esm-register';

export default async function setUpScenario() {
  const { createScenario, startServer } = await import('./scenario.ts');
  const { world, stopServer } = await startServer();
  globalThis.stopServer = stopServer;
  process.env.PHONE_TEST_SCENARIO = JSON.stringify(await createScenario(world));
}
