import { callUpTitle, endOf, isUnpaid, type Language } from '@reforco/contract';
import ical, { ICalEventStatus } from 'ical-generator';
import type { CallUpRow } from '../call-ups/call-ups.tables';

/** Its id is the call-up's, so adding it twice leaves one event. */
export function calendarEntry(callUp: CallUpRow, language: Language, shareUrl: string): string {
  const calendar = ical({ prodId: { company: 'Reforço', product: 'Reforço', language } });
  calendar.createEvent({
    id: callUp.id,
    stamp: callUp.updatedAt,
    start: callUp.startsAt,
    end: endOf(callUp),
    summary: callUpTitle(callUp, language),
    description: [callUp.notes, shareUrl].filter(Boolean).join('\n\n'),
    location: { title: callUp.venueName, geo: { lat: callUp.lat, lon: callUp.lng } },
    status: isUnpaid(callUp) ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    url: shareUrl,
  });
  return calendar.toString();
}
