// All date logic. A time is epoch milliseconds; a local date is YYYY-MM-DD in the device's zone.
// dayjs.tz() conversions give wrong dates on Hermes, so the plugin only names the zone.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const getDeviceTimezone = () => dayjs.tz.guess();

export const getLocalDate = time => dayjs(time).format(DATE_FORMAT);

/** Returns the time at which the clock shows HH:mm `clockTime` on `localDate`. */
export const getLocalTime = (localDate, clockTime) =>
  dayjs(`${localDate}T${clockTime}`).valueOf();

/** Formats epoch milliseconds or an ISO 8601 time as the local date that users see. */
export const formatDisplayDate = time => dayjs(time).format('YYYY.MM.DD');

export const getLocalHour = time => dayjs(time).hour();

export const getStartOfDay = time => dayjs(time).startOf('day').valueOf();

export const getStartOfNextDay = time =>
  dayjs(time).add(1, 'day').startOf('day').valueOf();

export const addDays = (localDate, dayCount) =>
  dayjs.utc(localDate).add(dayCount, 'day').format(DATE_FORMAT);

/** Counts the local dates from `startTime` to `endTime`: 0 on the same date. */
export const countCalendarDays = (startTime, endTime) =>
  dayjs
    .utc(getLocalDate(endTime))
    .diff(dayjs.utc(getLocalDate(startTime)), 'day');

/** Lists the dates from Monday to Sunday of the week that holds `localDate`. */
export const listWeekDates = localDate => {
  const daysSinceMonday =
    (dayjs.utc(localDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({length: DAYS_PER_WEEK}, (_, index) =>
    addDays(localDate, index - daysSinceMonday),
  );
};

/** Returns the first date of the month that is `monthOffset` months after `localDate`'s. */
export const getMonthStart = (localDate, monthOffset = 0) =>
  dayjs
    .utc(localDate)
    .startOf('month')
    .add(monthOffset, 'month')
    .format(DATE_FORMAT);

/** Lists the weeks that overlap the month of `monthStart`. Dates of other months are null. */
export const listMonthWeeks = monthStart => {
  const weeks = [];
  let week = listWeekDates(monthStart);
  while (week[0] < getMonthStart(monthStart, 1)) {
    weeks.push(
      week.map(date => (getMonthStart(date) === monthStart ? date : null)),
    );
    week = listWeekDates(addDays(week[0], DAYS_PER_WEEK));
  }
  return weeks;
};

export const parseLocalDate = localDate => {
  const [year, month, day] = localDate.split('-').map(Number);
  return {year, month, day};
};

/** Adds `minuteCount` to an HH:mm clock time, wrapping at midnight. */
export const addClockMinutes = (clockTime, minuteCount) =>
  dayjs
    .utc(`2000-01-01T${clockTime}`)
    .add(minuteCount, 'minute')
    .format('HH:mm');

/** Splits `durationMs` into whole days, hours and minutes. A negative duration counts as zero. */
export const splitDuration = durationMs => {
  const time = dayjs.utc(Math.max(0, durationMs));
  return {
    days: Math.floor(time.valueOf() / MS_PER_DAY),
    hours: time.hour(),
    minutes: time.minute(),
  };
};
