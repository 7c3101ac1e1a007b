import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of a moment in its own time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(localTime) {
  return localTime.format(DATE_FORMAT);
}

/** Returns the number of calendar days from `startDate` to `endDate`, negative if it is earlier. */
export function countDays(startDate, endDate) {
  return moment.utc(endDate, DATE_FORMAT).diff(moment.utc(startDate, DATE_FORMAT), 'days');
}

export function addDays(date, dayCount) {
  return formatLocalDate(moment.utc(date, DATE_FORMAT).add(dayCount, 'days'));
}
