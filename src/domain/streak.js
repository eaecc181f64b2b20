import {addDays} from './dates';

/** Returns the streak of the study day `localDate`, given the `{localDate, streak}` before it. */
export const calculateStreak = (previousStudyDay, localDate) =>
  previousStudyDay?.localDate === addDays(localDate, -1)
    ? previousStudyDay.streak + 1
    : 1;

/** Returns the streak to show on `today`: 0 once a whole day has passed without study. */
export const getCurrentStreak = (lastStudyDay, today) =>
  lastStudyDay && lastStudyDay.localDate >= addDays(today, -1)
    ? lastStudyDay.streak
    : 0;
