import { idParams } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { userRoutes } from './users';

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
    en: 'That file is not a photo that we can read',
    pt: 'Esse ficheiro não é uma fotografia que consigamos ler',
  },
} as const satisfies Refusals;
