import formBody from '@fastify/formbody';
import { fieldProblems, type Language } from '@reforco/contract';
import { languageOf } from '@reforco/server/platform/http/language';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Bank } from '../bank';
import { cardFormSchema, cardPage } from './card';
import { onboardingFormSchema, onboardingPage } from './onboarding';
import { type Page, renderPage } from './page';

interface Visit {
  Params: { ref: string; token?: string };
  Body?: Record<string, string>;
}

const method = ['GET', 'POST'];

function show(
  reply: FastifyReply,
  page: Page,
  typed?: Visit['Body'],
  error?: z.ZodError,
): FastifyReply {
  const problems = error && fieldProblems(error, page.language);
  return reply.type('text/html; charset=utf-8').send(renderPage(page, typed, problems));
}

function showSpent(
  reply: FastifyReply,
  language: Language = languageOf(reply.request),
): FastifyReply {
  return show(reply.code(410), {
    language,
    title: { en: 'This link no longer works', pt: 'Esta ligação já não funciona' },
    text: {
      en: 'It was already used or has expired. Go back to Reforço to carry on.',
      pt: 'Já foi usada ou expirou. Volta ao Reforço para continuar.',
    },
  });
}

function cardRoute(site: FastifyInstance, bank: Bank): void {
  site.route<Visit>({
    method,
    url: '/card/:ref',
    async handler({ params, body }, reply) {
      const payment = await bank.records.byRef('payment', params.ref);
      if (payment?.state !== 'pending') return showSpent(reply, payment?.language);
      if (!body) return show(reply, cardPage(payment));
      const { data, error } = cardFormSchema.safeParse(body);
      const decision = body.cancel ? ({ outcome: 'failed' } as const) : data;
      if (!decision) return show(reply.code(400), cardPage(payment), body, error);
      await bank.decide('payment', payment.id, decision);
      return reply.redirect(bank.merchant.returnUrl, 303);
    },
  });
}

function onboardingRoute(site: FastifyInstance, bank: Bank): void {
  site.route<Visit>({
    method,
    url: '/onboarding/:ref/:token',
    async handler({ params, body }, reply) {
      const account = await bank.records.byRef('account', params.ref);
      const visit = account?.visit;
      if (!visit || visit.token !== params.token || visit.expiresAt < Date.now())
        return showSpent(reply, account?.language);
      if (!body) {
        if (visit.opened) return showSpent(reply, account.language);
        await bank.records.save({ ...account, visit: { ...visit, opened: true } });
        return show(reply, onboardingPage(account));
      }
      const { data, error } = onboardingFormSchema.safeParse(body);
      if (error) return show(reply.code(400), onboardingPage(account), body, error);
      await bank.endOnboarding(account.id, data.refused ? 'failed' : 'succeeded', data.lastDigits);
      return reply.redirect(bank.merchant.returnUrl, 303);
    },
  });
}

/** The pages that a customer's browser is sent to. */
export async function pageRoutes(site: FastifyInstance, { bank }: { bank: Bank }): Promise<void> {
  await site.register(formBody);
  cardRoute(site, bank);
  onboardingRoute(site, bank);
}
