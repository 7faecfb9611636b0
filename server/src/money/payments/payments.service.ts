import { Injectable } from '@nestjs/common';
import type { Language } from '@reforco/contract';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { transfers } from '../transfers/transfers.tables';
import { type PaymentRow, payments } from './payments.tables';

export type Receipt = Answer<'payment'>;

@Injectable()
export class PaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  get(id: string, reader: Reader = this.db): Promise<PaymentRow> {
    return reader.select().from(payments).where(eq(payments.id, id)).then(found);
  }

  async pendingOf(reader: Reader, callUpId: string): Promise<PaymentRow | undefined> {
    const [pending] = await reader
      .select()
      .from(payments)
      .where(and(eq(payments.callUpId, callUpId), eq(payments.state, 'pending')));
    return pending;
  }

  async latestOf(reader: Reader, callUpId: string, language: Language): Promise<Receipt | null> {
    const [latest] = await reader
      .select()
      .from(payments)
      .where(eq(payments.callUpId, callUpId))
      .orderBy(desc(payments.position))
      .limit(1);
    return latest ? this.receiptFor(reader, latest, language) : null;
  }

  async receiptFor(reader: Reader, payment: PaymentRow, language: Language): Promise<Receipt> {
    const { id, athleteIds, payCents } = payment;
    const athletes = await reader
      .select({ athleteId: users.id, displayName: shownName(language) })
      .from(users)
      .where(inArray(users.id, athleteIds));
    const refunds = await reader
      .select()
      .from(transfers)
      .where(eq(transfers.paymentId, id))
      .orderBy(transfers.createdAt, transfers.id);
    const lines = athletes
      .map((athlete) => ({ ...athlete, payCents }))
      .sort(
        (one, other) => athleteIds.indexOf(one.athleteId) - athleteIds.indexOf(other.athleteId),
      );
    return { ...payment, lines, refunds };
  }

  create(
    tx: Transaction,
    payment: Omit<typeof payments.$inferInsert, 'createdAt'>,
  ): Promise<PaymentRow> {
    return tx
      .insert(payments)
      .values({ ...payment, createdAt: this.clock.now() })
      .returning()
      .then(onlyRow);
  }

  change(
    tx: Transaction,
    { id }: PaymentRow,
    changes: Partial<typeof payments.$inferInsert>,
  ): Promise<PaymentRow> {
    return tx.update(payments).set(changes).where(eq(payments.id, id)).returning().then(onlyRow);
  }
}
