import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { paragraph } from '../input/text';
import { limits } from '../rules/limits';

export const newMessageSchema = z.object({
  clientId: z.string().regex(/^[!-~]{1,64}$/),
  text: paragraph(limits.chatMessage),
});
export type NewMessage = z.output<typeof newMessageSchema>;

const messageSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  clientId: z.string(),
  text: z.string(),
  /** Hidden by support, or erased with its sender's account. `text` then says so. */
  removed: z.boolean(),
  createdAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

export const chatRoutes = {
  messages: {
    method: 'GET',
    path: '/call-ups/:id/messages',
    summary: "A call-up's thread, newest first",
    access: 'signedIn',
    params: idParams,
    query: pageQuerySchema,
    answer: pageOf(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/call-ups/:id/messages',
    summary: 'Send a message; a repeated `clientId` gives the first one back',
    access: 'member',
    params: idParams,
    body: newMessageSchema,
    answer: messageSchema,
    creates: true,
    rate: { calls: 3000, perMinutes: 60 },
  },
  markThreadRead: {
    method: 'POST',
    path: '/call-ups/:id/messages/read',
    summary: 'Mark the thread as read',
    access: 'signedIn',
    params: idParams,
  },
} as const satisfies Routes;

export const chatRefusals = {
  not_in_chat: {
    status: 403,
    en: 'This chat is for the organizer and the accepted athletes',
    pt: 'Esta conversa é para quem organiza e para os atletas aceites',
  },
} as const satisfies Refusals;
