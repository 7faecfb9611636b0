import type { Server } from '@reforco/server/create-server';
import type { Bank } from '@reforco/test/bank/bank';
import type { Pool } from 'pg';
import type { Mailbox } from './mailbox';
import type { DevClock } from './movable-clock';
import type { DevSettings } from './settings';

/** What the console and the seed work with. */
export interface Parts {
  settings: DevSettings;
  pool: Pool;
  clock: DevClock;
  mailbox: Mailbox;
  bank: Bank;
  /** The server starts last, because it calls the bank as it does. */
  started(): Promise<Server>;
}
