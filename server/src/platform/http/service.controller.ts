import { Controller, Inject } from '@nestjs/common';
import { Pool } from 'pg';
import { SETTINGS, type Settings } from '../settings';
import { openApiDocument } from './openapi';
import { type Answer, Serve } from './serve';

@Controller()
export class ServiceController {
  private description?: string;

  constructor(
    private readonly pool: Pool,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Serve('health')
  async health(): Promise<Answer<'health'>> {
    await this.pool.query('select 1');
    return { status: 'ok' };
  }

  @Serve('openApi')
  openApi(): string {
    return (this.description ??= JSON.stringify(openApiDocument()));
  }

  @Serve('operator')
  operator(): Answer<'operator'> {
    const { TERMS_URL, PRIVACY_URL, CONTACT_EMAIL } = this.settings;
    return { termsUrl: TERMS_URL, privacyUrl: PRIVACY_URL, contactEmail: CONTACT_EMAIL };
  }
}
