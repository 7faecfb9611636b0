import { z } from 'zod';

/** What becomes of a new order: it waits for a command, is decided at once, or is not taken. */
const treatmentSchema = z.enum(['wait', 'succeed', 'fail', 'reject']);

export const faultsSchema = z.strictObject({
  /** `timeout` acts on an order and then loses the answer. */
  service: z.enum(['up', 'down', 'timeout']),
  /** `reorder` holds one back until the next has gone; `early` calls before answering the order. */
  callbacks: z.enum(['normal', 'repeat', 'reorder', 'drop', 'early']),
  /** With keys `ignored`, an order sent twice is carried out twice. */
  idempotencyKeys: z.enum(['honoured', 'ignored']),
  payments: treatmentSchema,
  refunds: treatmentSchema,
  payouts: treatmentSchema,
});
export type Faults = z.output<typeof faultsSchema>;

export const noFaults: Faults = {
  service: 'up',
  callbacks: 'normal',
  idempotencyKeys: 'honoured',
  payments: 'wait',
  refunds: 'succeed',
  payouts: 'wait',
};
