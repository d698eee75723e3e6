import { expect, test } from "vitest";

import { formatSlot, freeSlots, weeklySlots } from "./slots";

const at = (time) => `2027-03-08T${time}:00.000Z`;

test("a slot is free when it is still to come and only touches what is taken", () => {
  const slots = ["16:00", "17:00", "17:30", "18:30", "19:00"].map(at);
  const taken = [{ start: at("18:00"), end: at("19:00") }];
  expect(freeSlots({ slots, durationMinutes: 60 }, new Date(at("16:00")), taken)).toEqual([
    at("17:00"),
    at("19:00"),
  ]);
});

test("a weekly slot keeps to its own zone's clock, whatever other zones do", () => {
  const now = new Date(at("00:00"));
  const inNewYork = (zone) =>
    weeklySlots(new Date(at("12:30")), 2, zone).map((slot) =>
      formatSlot(slot, "America/New_York", now),
    );
  expect(inNewYork("Asia/Kolkata")).toEqual(["Mon 8 Mar, 07:30", "Mon 15 Mar, 08:30"]);
  expect(inNewYork("America/New_York")).toEqual(["Mon 8 Mar, 07:30", "Mon 15 Mar, 07:30"]);
});
