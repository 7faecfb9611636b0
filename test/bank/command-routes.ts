import { paymentFailures } from '@reforco/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Bank } from './bank';
import { faultsSchema, noFaults } from './faults';
import { transferKinds } from './records';
import { statementOf } from './statement';

export interface CommandOptions {
  bank: Bank;
  /** Resolves once the merchant has finished the work that a callback gave it. */
  settled(): Promise<void>;
}

interface ById {
  Params: { id: string };
}

const decisionSchema = z.object({
  outcome: z.enum(['succeeded', 'failed']),
  reason: z.enum(paymentFailures).optional(),
  amountCents: z.int().positive().max(10_000_000).optional(),
});

/** How a person or a test tells the bank what to do. */
export async function commandRoutes(
  site: FastifyInstance,
  { bank, settled }: CommandOptions,
): Promise<void> {
  for (const kind of transferKinds) {
    site.get(`/${kind}s`, async () => ({ items: await bank.records.all(kind) }));
    site.post<ById>(`/${kind}s/:id`, ({ params, body }) =>
      bank.decide(kind, params.id, decisionSchema.parse(body)).finally(settled),
    );
  }
  site.post<ById>('/accounts/:id', ({ params, body }) =>
    bank.endOnboarding(params.id, decisionSchema.parse(body).outcome).finally(settled),
  );
  site.get('/statement', () => statementOf(bank.records));
  site.get('/faults', () => bank.faults);
  site.post('/faults', ({ body }) =>
    bank.setFaults(faultsSchema.partial().parse(body)).finally(settled),
  );
  site.delete('/faults', () => bank.setFaults(noFaults).finally(settled));
}
