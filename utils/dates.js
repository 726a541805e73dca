import {
  format,
  isFuture,
  isThisYear,
  isToday,
  isTomorrow,
  parseISO,
  endOfDay,
  roundToNearestMinutes,
} from 'date-fns';

// Every function takes an ISO 8601 string. parseISO reads a date without a time as local midnight,
// so a publication date is the same day in every time zone.

export const formatDate = (isoDate) => format(parseISO(isoDate), 'd MMMM yyyy');

export const formatMonth = (isoDate) => format(parseISO(isoDate), 'MMM yyyy');

export const formatTime = (isoTime) => format(parseISO(isoTime), 'HH:mm');

/** Returns "09:12" for today, "8 Jan" within this year, and "8 Jan 2025" before it. */
export function formatRecentTime(isoTime) {
  const time = parseISO(isoTime);
  if (isToday(time)) return formatTime(isoTime);
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "at 14:05" or "tomorrow at 09:12", rounded up so that the time is never too early. */
export function formatResetTime(isoTime) {
  const time = roundToNearestMinutes(parseISO(isoTime), { roundingMethod: 'ceil' });
  if (isToday(time)) return format(time, "'at' HH:mm");
  return format(time, isTomorrow(time) ? "'tomorrow at' HH:mm" : "'on' d MMM 'at' HH:mm");
}

export const isFutureDate = (isoDate) => Boolean(isoDate) && isFuture(parseISO(isoDate));

/** Returns whether the whole day has passed. */
export const isPastDate = (isoDate) => Boolean(isoDate) && !isFuture(endOfDay(parseISO(isoDate)));
