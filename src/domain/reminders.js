import {addDays, getLocalDate, getLocalTime} from './dates';

// iOS keeps at most 64 pending notifications.
const REMINDER_DAY_COUNT = 30;

/** Lists the times of the coming reminders. `reminderTime` is a local HH:mm. */
export const listReminderTimes = ({reminderTime, hasStudiedToday, now}) =>
  Array.from({length: REMINDER_DAY_COUNT}, (_, dayIndex) =>
    getLocalTime(addDays(getLocalDate(now), dayIndex), reminderTime),
  )
    .slice(hasStudiedToday ? 1 : 0)
    .filter(time => time > now);
