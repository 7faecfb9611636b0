import { Injectable } from '@nestjs/common';
import { atVenue, formatPaymentReference, type Language, sportNames } from '@reforco/contract';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { bookings } from '../../money/bookings/bookings.tables';
import { walletTxns } from '../../money/wallet/wallet.tables';
import { shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';

const TAX_YEAR_ZONE = 'Europe/Lisbon';

const headings: Record<Language, string[]> = {
  en: ['Received', 'Game', 'Sport', 'Venue', 'Organizer', 'Amount (€)', 'Reference'],
  pt: ['Recebido', 'Jogo', 'Desporto', 'Local', 'Organizador', 'Valor (€)', 'Referência'],
};

// Excel set to Portugal reads these, whichever language the app is in.
const csvOptions = {
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  escape_formulas: true,
};
const euros = new Intl.NumberFormat('pt-PT', { minimumFractionDigits: 2, useGrouping: false });

/** A spreadsheet would turn a venue called `5-1` into a date, and `007` into 7. */
function asText(typed: string): string {
  return /^\d[\d\s.,:/%€e+-]*$/i.test(typed) ? `'${typed}` : typed;
}

@Injectable()
export class StatementService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  currentYear(): number {
    return DateTime.fromJSDate(this.clock.now(), { zone: TAX_YEAR_ZONE }).year;
  }

  /** Returns one line for each pay that was released to `userId` in `year`. */
  async buildEarningsCsv(userId: string, year: number, language: Language): Promise<string> {
    const newYear = DateTime.fromObject({ year }, { zone: TAX_YEAR_ZONE });
    const earnings = await this.db
      .select({
        txn: walletTxns,
        game: callUps,
        organizerName: shownName(language),
        paymentId: bookings.paymentId,
      })
      .from(walletTxns)
      .innerJoin(bookings, eq(bookings.id, walletTxns.bookingId))
      .innerJoin(callUps, eq(callUps.id, walletTxns.callUpId))
      .innerJoin(users, eq(users.id, callUps.organizerId))
      .where(
        and(
          eq(walletTxns.userId, userId),
          eq(walletTxns.type, 'release'),
          gte(walletTxns.createdAt, newYear.toJSDate()),
          lt(walletTxns.createdAt, newYear.plus({ years: 1 }).toJSDate()),
        ),
      )
      .orderBy(walletTxns.position);
    const lines = earnings.map(({ txn, game, organizerName, paymentId }) => [
      atVenue(txn.createdAt, TAX_YEAR_ZONE, language).toISODate(),
      atVenue(game.startsAt, game.timeZone, language).toISODate(),
      sportNames[game.sport][language],
      asText(game.venueName),
      asText(organizerName),
      euros.format(txn.amountCents / 100),
      formatPaymentReference(paymentId),
    ]);
    return stringify([headings[language], ...lines], csvOptions);
  }
}
