import { idParams } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { limits } from '../rules/limits';
import { userRoutes } from './users';

export const PHOTO_FIELD = 'photo';

const megabytes = limits.photoBytes / 1024 ** 2;

export const photoRoutes = {
  savePhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set the profile photo, sent as the multipart field `photo`',
    access: 'signedIn',
    answer: userRoutes.me.answer,
    rate: { calls: 30, perMinutes: 60 },
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove the profile photo',
    access: 'signedIn',
    answer: userRoutes.me.answer,
  },
  photo: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'A profile photo, by its unguessable id',
    access: 'open',
    params: idParams,
    file: 'image/webp',
  },
} as const satisfies Routes;

export const photoRefusals = {
  not_an_image: {
    status: 400,
    en: 'That file is not a photo that we can read. Choose a JPEG, PNG or WebP',
    pt: 'Esse ficheiro não é uma fotografia que consigamos ler. Escolhe um JPEG, PNG ou WebP',
  },
  photo_too_large: {
    status: 413,
    en: `That photo is over ${megabytes} MB. Choose a smaller one`,
    pt: `Essa fotografia tem mais de ${megabytes} MB. Escolhe uma mais pequena`,
  },
  too_many_pixels: {
    status: 400,
    en: `That photo has over ${limits.photoMegapixels} megapixels. Choose a smaller one`,
    pt: `Essa fotografia tem mais de ${limits.photoMegapixels} megapíxeis. Escolhe uma mais pequena`,
  },
} as const satisfies Refusals;
