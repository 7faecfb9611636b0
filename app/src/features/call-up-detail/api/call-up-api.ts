import type { Application, Booking, CallUp, Dispute } from '@reforco/contract';
import { api } from '@/shared/api';

export async function applyTo(id: string, message: string | null): Promise<Application> {
  const request = { params: { id }, body: { message } };
  const application = await api('apply', request);
  // After a lost response the Idempotency-Key is reused, even if that application was withdrawn since.
  return application.state === 'withdrawn' ? api('apply', request) : application;
}

export function acceptApplication(id: string): Promise<Application> {
  return api('acceptApplication', { params: { id } });
}

export function rejectApplication(id: string): Promise<Application> {
  return api('rejectApplication', { params: { id } });
}

export function leave(id: string, seenState: Application['state']): Promise<Application> {
  return api('withdrawApplication', { params: { id }, body: { seenState } });
}

export function cancelCallUp(id: string, seenRefundCents: number): Promise<CallUp> {
  return api('cancelCallUp', { params: { id }, body: { seenRefundCents } });
}

export function raisePay(id: string, payCents: number): Promise<CallUp> {
  return api('raisePay', { params: { id }, body: { payCents } });
}

export function findReplacement(id: string): Promise<CallUp> {
  return api('findReplacement', { params: { id } });
}

export function confirmBooking(id: string): Promise<Booking> {
  return api('confirmBooking', { params: { id } });
}

export function openDispute(bookingId: string, reason: string): Promise<Dispute> {
  return api('openDispute', { params: { id: bookingId }, body: { reason } });
}

export function answerDispute(id: string, answer: string): Promise<Dispute> {
  return api('answerDispute', { params: { id }, body: { answer } });
}
