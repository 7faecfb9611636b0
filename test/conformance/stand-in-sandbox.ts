import { afterAll } from 'vitest';
import { connectToBank } from '../bank/adapter';
import { startStandIns } from '../bank/beside-release';
import { Client } from '../support/client';
import { dropDatabase, throwawayEnvironment } from '../support/throwaway';
import type { Sandbox } from './sandbox';

/** The stand-in bank with no server, for as long as the test file runs. */
export async function startStandInSandbox() {
  const environment = await throwawayEnvironment();
  let standIns = await startStandIns(environment);
  afterAll(async () => {
    await standIns.stop();
    await dropDatabase(environment.DATABASE_URL);
  });
  const bank = new Client(standIns.environment.BANK_URL);
  const sandbox: Sandbox = {
    connect: (addresses) => connectToBank(bank.baseUrl, addresses),
    port: Number(environment.PORT),
    publicUrl: `http://127.0.0.1:${environment.PORT}`,
    phone: '+351912345678',
    decidePayment: ({ id }, outcome) => bank.post(`/payments/${id}`, { outcome }),
    finishOnboarding: ({ userId }) => bank.post(`/accounts/${userId}`, { outcome: 'succeeded' }),
    finishPayout: ({ id }) => bank.post(`/payouts/${id}`, { outcome: 'succeeded' }),
  };
  async function restart() {
    await standIns.stop();
    standIns = await startStandIns(environment);
  }
  return { sandbox, bank, restart };
}
