import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database';
import { type Enqueue, Jobs } from '../jobs/jobs';
import { type Letter, letterAsHtml, letterAsText } from '../letter';
import { Mailer } from './mailer';

export interface AddressedLetter extends Letter {
  to: string;
  headers?: Record<string, string>;
}

const JOB = 'send_mail';
const AFTER_MONEY_JOBS = 10;

@Injectable()
export class Outbox {
  private readonly enqueue: Enqueue<AddressedLetter>;

  constructor(
    private readonly mailer: Mailer,
    private readonly jobs: Jobs,
  ) {
    this.enqueue = jobs.define(
      JOB,
      (letter: AddressedLetter) => this.sendNow(letter),
      AFTER_MONEY_JOBS,
    );
  }

  /** Sent once the transaction commits, and tried again while the mail server is down. */
  queue(tx: Transaction, ...letters: AddressedLetter[]): Promise<void> {
    const jobs = letters.map((letter) => ({
      payload: letter,
      key: `${letter.to} ${randomUUID()}`,
    }));
    return this.enqueue(tx, ...jobs);
  }

  discardAllTo(tx: Transaction, email: string): Promise<void> {
    return this.jobs.discard(tx, JOB, `${email} `);
  }

  /** For a secret, which must not rest in the queue. Throws if the mail server does not take it. */
  sendNow(letter: AddressedLetter): Promise<void> {
    const { to, title, headers } = letter;
    return this.mailer.send({
      to,
      headers,
      subject: title,
      text: letterAsText(letter),
      html: letterAsHtml(letter),
    });
  }
}
