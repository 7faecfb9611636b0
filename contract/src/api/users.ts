import { z } from 'zod';
import { instantSchema, sportSchema } from '../http/fields';
import type { Routes } from '../http/route';
import { wholeNumber } from '../input/numbers';
import { coordinateSchema, isInPortugal, outsidePortugal } from '../input/point';
import { problem } from '../input/problems';
import { line } from '../input/text';
import { limits } from '../rules/limits';
import { levels } from '../rules/sports';
import { languages, type Wording } from '../wording/language';

export const formerUserName: Wording = { en: 'Former user', pt: 'Antigo utilizador' };

const levelSchema = z.enum(levels, problem({ en: 'Choose a level', pt: 'Escolhe um nível' }));

export const sportProfileSchema = z.object({
  sport: sportSchema,
  positions: z.array(z.string()),
  level: levelSchema,
});
export type SportProfile = z.output<typeof sportProfileSchema>;

const tooManyPositions = problem({
  en: `Choose at most ${limits.positionsPerSport} positions`,
  pt: `Escolhe no máximo ${limits.positionsPerSport} posições`,
});
const sportTwice = problem({ en: 'List each sport once', pt: 'Indica cada desporto uma só vez' });

const chosenSportSchema = sportProfileSchema.extend({
  positions: z
    .array(line(limits.position))
    .max(limits.positionsPerSport, tooManyPositions)
    .overwrite((positions) => [...new Set(positions)])
    .default([]),
});

export const profileSchema = z
  .object({
    displayName: line(limits.displayName),
    homeLat: coordinateSchema,
    homeLng: coordinateSchema,
    radiusKm: wholeNumber(limits.radiusKm).default(limits.radiusKm.usual),
    sports: z
      .array(chosenSportSchema)
      .refine(
        (chosen) => new Set(chosen.map(({ sport }) => sport)).size === chosen.length,
        sportTwice,
      ),
  })
  .refine(({ homeLat, homeLng }) => isInPortugal({ lat: homeLat, lng: homeLng }), {
    error: outsidePortugal,
    path: ['homeLat'],
  });
export type Profile = z.output<typeof profileSchema>;

/** What a user can switch off, in the app and by mail. Notices about account safety always go. */
export const noticeTopics = ['callUps', 'roster', 'chat', 'money', 'reminders'] as const;
export type NoticeTopic = (typeof noticeTopics)[number];

const mutedTopicsSchema = z.array(z.enum(noticeTopics)).max(noticeTopics.length);

const preferencesSchema = z.object({
  language: z.enum(languages),
  /** Whether one shows under Nearby athletes. */
  discoverable: z.boolean(),
  mutedInApp: mutedTopicsSchema,
  mutedByMail: mutedTopicsSchema,
  pushToken: line({ min: 1, max: 500 }).nullable(),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** All that one user may learn of another in passing. With no ratings, `ratingAvg` is 0. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** A path on the API's address. */
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  matchesPlayed: z.int(),
  /** Absences and drop-outs together. */
  noShows: z.int(),
  dropOuts: z.int(),
  lateCancellations: z.int(),
  unpaidCallUps: z.int(),
  deleted: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

const meSchema = personSchema.omit({ deleted: true }).extend({
  ...preferencesSchema.shape,
  email: z.string().nullable(),
  /** Null, like the home, until the profile is set up. */
  displayName: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  radiusKm: z.int(),
  sports: z.array(sportProfileSchema),
  payoutAccountId: z.string().nullable(),
  payoutReady: z.boolean(),
  admin: z.boolean(),
  suspendedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Me = z.output<typeof meSchema>;

export const userRoutes = {
  me: {
    method: 'GET',
    path: '/me',
    summary: "One's own account",
    access: 'signedIn',
    answer: meSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Set up or change the profile',
    access: 'signedIn',
    body: profileSchema,
    answer: meSchema,
  },
  savePreferences: {
    method: 'PATCH',
    path: '/me/preferences',
    summary: 'Change language, visibility, notices or push token',
    access: 'signedIn',
    body: preferencesSchema.partial(),
    answer: meSchema,
  },
} as const satisfies Routes;
