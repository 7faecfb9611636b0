import type { Records, Transfer } from './records';

type Line = Pick<Transfer, 'id' | 'amountCents' | 'state'>;

export interface Statement {
  payments: (Line & { refundedCents: number })[];
  payouts: Line[];
}

const lineOf = ({ id, amountCents, state }: Transfer): Line => ({ id, amountCents, state });

export function totalCents(transfers: { amountCents: number }[]): number {
  return transfers.reduce((total, { amountCents }) => total + amountCents, 0);
}

export async function statementOf(records: Records): Promise<Statement> {
  const refunds = (await records.all('refund')).filter(({ state }) => state === 'succeeded');
  return {
    payments: (await records.all('payment')).map((payment) => ({
      ...lineOf(payment),
      refundedCents: totalCents(refunds.filter(({ parentRef }) => parentRef === payment.ref)),
    })),
    payouts: (await records.all('payout')).map(lineOf),
  };
}
