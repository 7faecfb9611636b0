import { languages, paymentMethods } from '@reforco/contract';
import type {
  Onboarding,
  PayoutAccount,
  ProviderResult,
} from '@reforco/server/money/provider/payment-provider';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Bank } from './bank';
import { BankRefusal, known } from './bank-refusal';
import { AUTHORIZATION } from './protocol';
import { type Transfer, type TransferKind, transferKinds } from './records';

const merchantSchema = z.object({ callbackUrl: z.url(), returnUrl: z.url() });
const holderSchema = z.object({ id: z.string(), email: z.string(), language: z.enum(languages) });
const orderSchema = z.object({
  id: z.string(),
  amountCents: z.int().positive(),
  parentRef: z.string().optional(),
  method: z.enum(paymentMethods).optional(),
  phone: z.string().nullish(),
  language: z.enum(languages).optional(),
});

function resultOf(
  bank: Bank,
  { ref, amountCents, state, reason, method }: Transfer,
): ProviderResult {
  const needsCard = method === 'card' && state === 'pending';
  const actionUrl = needsCard ? `${bank.pagesUrl}/card/${ref}` : undefined;
  return { providerRef: ref, amountCents, state, reason, actionUrl };
}

function transferRoutes(site: FastifyInstance, bank: Bank, kind: TransferKind): void {
  site.post(`/${kind}s`, async ({ body }) => {
    const transfer = await bank.take({ ...orderSchema.parse(body), kind });
    if (bank.faults.service === 'timeout') throw new BankRefusal(504, 'The bank took too long');
    return resultOf(bank, transfer);
  });
  site.get<{ Params: { id: string } }>(`/${kind}s/:id`, async ({ params }) => {
    const transfer = await bank.records.byId(kind, params.id);
    return transfer ? resultOf(bank, transfer) : null;
  });
}

/** The API that the adapter calls. */
export async function merchantRoutes(
  site: FastifyInstance,
  { bank }: { bank: Bank },
): Promise<void> {
  site.addHook('onRequest', async ({ headers, method }) => {
    if (headers.authorization !== AUTHORIZATION) throw new BankRefusal(401, 'Unknown merchant');
    // A server that starts during an outage can still leave its addresses.
    if (bank.faults.service === 'down' && method !== 'PUT')
      throw new BankRefusal(503, 'The bank is down');
  });
  site.put('/merchant', ({ body }) => (bank.merchant = merchantSchema.parse(body)));
  for (const kind of transferKinds) transferRoutes(site, bank, kind);
  site.post('/accounts', async ({ body }): Promise<Onboarding> => {
    const { ref, visit } = await bank.startOnboarding(holderSchema.parse(body));
    return { accountRef: ref, url: `${bank.pagesUrl}/onboarding/${ref}/${visit?.token}` };
  });
  site.get<{ Params: { ref: string } }>(
    '/accounts/:ref',
    async ({ params }): Promise<PayoutAccount> => {
      const { state, lastDigits } = known(await bank.records.byRef('account', params.ref));
      return { state, lastDigits };
    },
  );
}
