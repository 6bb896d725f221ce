import { WEEKDAY_INDEXES } from './calendar.js';

/** A guardian's answers about photos and videos. Before the first, `media_consent` is `unanswered`. */
export const CONSENT_ANSWERS = ['given', 'refused'];

// A typical week is an array of slots `{ day, start, end }`, whose times are HH:mm.

function compareSlots(first, second) {
  return (
    WEEKDAY_INDEXES.indexOf(first.day) - WEEKDAY_INDEXES.indexOf(second.day) ||
    first.start.localeCompare(second.start)
  );
}

/** Returns `slots` in chronological order, Monday first. */
export function sortSlots(slots) {
  return [...slots].sort(compareSlots);
}

/** Returns the first of `otherSlots` that overlaps `slot`, if any. Adjacent slots do not overlap. */
export function findOverlappingSlot(slot, otherSlots) {
  return otherSlots.find(({ day, start, end }) => day === slot.day && start < slot.end && slot.start < end);
}
