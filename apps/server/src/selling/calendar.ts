import type { BookingRow } from "@fingerpost/database/schema/selling";

import type { Sale } from "./sale";

const MAX_LINE_BYTES = 75;

const time = (date: Date): string => date.toISOString().replace(/[-:]|\.\d+/g, "");
const text = (words: string): string => words.replace(/[\\;,]/g, "\\$&").replace(/\n/g, "\\n");

/** RFC 5545 continues a long line on the next, after a space. */
function folded(line: string): string {
  let [done, last] = ["", ""];
  for (const symbol of line) {
    if (Buffer.byteLength(last + symbol) > MAX_LINE_BYTES)
      [done, last] = [`${done}${last}\r\n`, " "];
    last += symbol;
  }
  return `${done}${last}\r\n`;
}

export function calendarFile(
  { pageTitle }: Sale,
  booking: BookingRow,
  status: "CONFIRMED" | "CANCELLED",
): { filename: string; contentType: string; content: string } {
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Fingerpost//Bookings//EN",
    "BEGIN:VEVENT",
    `UID:${booking.id}`,
    `STATUS:${status}`,
    // A higher number replaces the event that a calendar has.
    `SEQUENCE:${status === "CANCELLED" ? 1 : 0}`,
    `DTSTAMP:${time(booking.createdAt)}`,
    `DTSTART:${time(booking.slotStart)}`,
    `DTEND:${time(booking.slotEnd)}`,
    `SUMMARY:${text(`${booking.title} (${pageTitle})`)}`,
    `DESCRIPTION:${text(`Booked by ${booking.name}`)}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  const content = lines.map(folded).join("");
  return { filename: "booking.ics", contentType: "text/calendar; charset=utf-8", content };
}
