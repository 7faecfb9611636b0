import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { explainTakenPort } from '@reforco/server/platform/command';

/** Takes the ports and lets them go again, giving their numbers. For 0 the system picks one. */
export async function tryPorts(...ports: number[]): Promise<number[]> {
  const probes = ports.map((port) =>
    createServer((caller) => caller.destroy()).listen(port, '127.0.0.1'),
  );
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const taken = probes.map((probe) => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return taken;
}

/** Stops at once, before any seeding, if a setting names a port that is taken. */
export async function checkPorts(portsBySetting: Record<string, number>): Promise<void> {
  for (const [setting, port] of Object.entries(portsBySetting))
    await tryPorts(port).catch(explainTakenPort(setting, port));
}
