// The PAYMENT_PROVIDER module that connects a release server to the stand-in at BANK_URL.
// A release runs on plain Node, so jiti loads the TypeScript adapter.
import { createJiti } from 'jiti';

const { connectToBank } = await createJiti(import.meta.url).import('./adapter.ts');

export default (addresses) => connectToBank(process.env.BANK_URL, addresses);
