import type { BookingRow } from "@fingerpost/database/schema/selling";
import ical from "ical-generator";

import type { Sale } from "./sale";

export function calendarFile(
  { pageTitle, receiptUrl }: Sale,
  booking: BookingRow,
): { filename: string; contentType: string; content: string } {
  const event = {
    id: booking.id,
    stamp: booking.createdAt,
    start: booking.slotStart,
    end: booking.slotEnd,
    summary: `${booking.title} (${pageTitle})`,
    description: `Booked by ${booking.name}`,
    url: receiptUrl,
  };
  const content = ical({ prodId: "//Fingerpost//Bookings//EN", events: [event] }).toString();
  return { filename: "booking.ics", contentType: "text/calendar; charset=utf-8", content };
}
