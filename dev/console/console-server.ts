import { bankRoutes } from '@reforco/test/bank/routes';
import type { FastifyInstance } from 'fastify';
import { waitUntilIdle } from '../server/due-work';
import type { Parts } from '../server/parts';
import { applicantRoutes } from './applicant-routes';
import { clockRoutes } from './clock-routes';
import { createLocalSite } from './local-site';
import { mailRoutes } from './mail-routes';
import { pageRoutes } from './page-routes';
import { readOverview } from './read-overview';

export function createConsole(parts: Parts): FastifyInstance {
  const site = createLocalSite();
  site.register(pageRoutes);
  site.register(mailRoutes, parts);
  site.register(clockRoutes, parts);
  site.register(applicantRoutes, parts);
  site.register(bankRoutes, { bank: parts.bank, settled: () => waitUntilIdle(parts) });
  site.get('/overview', () => readOverview(parts));
  return site;
}
