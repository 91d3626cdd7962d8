import type { Booking } from "../../../api/generated";
import { getMinuteOffset } from "./localDateTime";

const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
/** The minute offset at which each hour of a day starts. */
export const HOUR_STARTS = Array.from({ length: 24 }, (_value, hour) => hour * HOUR_MINUTES);
/** Text on the timeline grows less than elsewhere, because its rows have a fixed height. */
export const MAX_FONT_SCALE = 1.3;

const HOUR_HEIGHT = 72;
const WORKDAY_START = 8 * HOUR_MINUTES;

/** Minute offsets from the start of the displayed day. */
export interface MinuteRange {
  start: number;
  end: number;
}

export function convertMinutesToPoints(minutes: number): number {
  return (minutes / HOUR_MINUTES) * HOUR_HEIGHT;
}

export function isWithinDay(minuteOffset: number): boolean {
  return minuteOffset >= 0 && minuteOffset < DAY_MINUTES;
}

/** The part of `booking` that lies on `date`. */
export function getBookedRange(booking: Booking, date: string): MinuteRange {
  return {
    start: Math.max(getMinuteOffset(date, booking.startLocal), 0),
    end: Math.min(getMinuteOffset(date, booking.endLocal), DAY_MINUTES),
  };
}

/** The time outside `bookedRanges`, split at every full hour. */
export function listFreeSlots(bookedRanges: MinuteRange[]): MinuteRange[] {
  const bookedBoundaries = bookedRanges.flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set([...HOUR_STARTS, ...bookedBoundaries])]
    .filter(isWithinDay)
    .sort((first, second) => first - second);

  return starts
    .map((start, index) => ({ start, end: starts[index + 1] ?? DAY_MINUTES }))
    .filter((slot) => !bookedRanges.some(({ start, end }) => slot.start < end && slot.end > start));
}

/** Where the timeline opens: at the workday or an earlier booking, and later today near the present. */
export function getInitialMinute(bookedRanges: MinuteRange[], currentMinute: number): number {
  const dayStart = Math.min(WORKDAY_START, ...bookedRanges.map(({ start }) => start));
  const recentMinute = isWithinDay(currentMinute) ? currentMinute - HOUR_MINUTES : 0;
  return roundDownToHour(Math.max(dayStart, recentMinute));
}

/** The hour that a new booking proposes: the next one today, otherwise the workday's first. */
export function getDefaultSlot(currentMinute: number): MinuteRange {
  const start = isWithinDay(currentMinute)
    ? roundDownToHour(currentMinute) + HOUR_MINUTES
    : WORKDAY_START;
  return { start, end: start + HOUR_MINUTES };
}

export function roundDownToHour(minuteOffset: number): number {
  return minuteOffset - (minuteOffset % HOUR_MINUTES);
}
