// What PAYMENT_PROVIDER names to run a release server against the bank at BANK_URL.
// A release runs on plain Node, so this brings its own TypeScript loader.
import { register } from 'node:module';

register('@swc-node/register/esm', import.meta.url);
const { connectToBank } = await import('./adapter.ts');

export default (addresses) => connectToBank(process.env.BANK_URL, addresses);
