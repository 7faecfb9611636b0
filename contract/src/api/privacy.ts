import type { Refusals, Routes } from '../http/route';

export const privacyRoutes = {
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; needs a recent sign-in once nothing else blocks it',
    access: 'signedIn',
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: "All of one's data",
    access: 'signedIn',
    file: 'application/json; charset=utf-8',
    rate: { calls: 20, perMinutes: 60 },
  },
} as const satisfies Routes;

export const privacyRefusals = {
  money_pending: {
    status: 409,
    en: 'Pending payments must settle first',
    pt: 'Os pagamentos pendentes têm de ser concluídos primeiro',
  },
} as const satisfies Refusals;
