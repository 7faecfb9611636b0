import { createHmac, timingSafeEqual } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from './settings';

/** Hashes under the server's secret. The purpose keeps one use from standing in for another. */
@Injectable()
export class KeyedHash {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  of(purpose: string, text: string): string {
    return createHmac('sha256', this.settings.SECRET_KEY)
      .update(`${purpose}\n${text}`)
      .digest('base64url');
  }

  matches(purpose: string, text: string, hash: string): boolean {
    const [expected, given] = [Buffer.from(this.of(purpose, text)), Buffer.from(hash)];
    return expected.length === given.length && timingSafeEqual(expected, given);
  }
}
