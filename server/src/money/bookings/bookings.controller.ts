import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { Serve } from '../../platform/http/serve';
import { BookingsService } from './bookings.service';
import type { BookingRow } from './bookings.tables';

@Controller()
export class BookingsController {
  constructor(private readonly bookings: BookingsService) {}

  @Serve('confirmBooking')
  confirm(@Input() { viewer, params }: Call<'confirmBooking'>): Promise<BookingRow> {
    return this.bookings.confirmBooking(params.id, viewer.id);
  }
}
