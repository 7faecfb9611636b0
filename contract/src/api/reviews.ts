import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { wholeNumber } from '../input/numbers';
import { optionalParagraph } from '../input/text';
import { limits } from '../rules/limits';

export const newReviewSchema = z.object({
  targetId: idSchema,
  stars: wholeNumber(limits.stars, {
    en: 'Choose from 1 to 5 stars',
    pt: 'Escolhe de 1 a 5 estrelas',
  }),
  comment: optionalParagraph(limits.reviewComment),
});
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorPhotoUrl: z.string().nullable(),
  targetId: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: instantSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const reviewRoutes = {
  review: {
    method: 'POST',
    path: '/call-ups/:id/reviews',
    summary: 'Review the other party of a completed match',
    access: 'member',
    params: idParams,
    body: newReviewSchema,
    answer: reviewSchema,
    creates: true,
  },
  reviewsOfUser: {
    method: 'GET',
    path: '/users/:id/reviews',
    summary: 'Reviews of a person, newest first',
    access: 'signedIn',
    params: idParams,
    query: pageQuerySchema,
    answer: pageOf(reviewSchema),
  },
} as const satisfies Routes;

export const reviewRefusals = {
  already_reviewed: {
    status: 409,
    en: 'You have already reviewed this person for this match',
    pt: 'Já avaliaste esta pessoa neste jogo',
  },
  not_reviewable: {
    status: 403,
    en: 'Reviews are between the organizer and an athlete who played or was absent',
    pt: 'As avaliações são entre quem organizou e quem jogou ou faltou',
  },
  reviews_not_open: {
    status: 409,
    en: 'Reviews open once the match is completed',
    pt: 'As avaliações abrem quando o jogo estiver concluído',
  },
  reviews_closed: {
    status: 409,
    en: 'The 14 days for reviewing this match have passed',
    pt: 'Já passaram os 14 dias para avaliar este jogo',
  },
} as const satisfies Refusals;
