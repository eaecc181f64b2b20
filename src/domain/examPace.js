import {MAX_DAILY_GOAL, MIN_DAILY_GOAL} from './settings';

/**
 * @typedef {object} Workload
 * @property {number} remainingCount Unstarted entries up to the end of the exam's level.
 * @property {number} savedCount Other unstarted own and saved words, which the queue takes first.
 * @property {number} startedTodayCount New cards that already used today's goal.
 * @property {number} languageCount Languages that share the daily goal.
 */

const DAILY_GOALS = Array.from(
  {length: MAX_DAILY_GOAL - MIN_DAILY_GOAL + 1},
  (_, index) => MIN_DAILY_GOAL + index,
);

/** Projects `dailyGoal` over the `dayCount` study days from today to the eve of the exam. */
const projectGoal = (workload, dailyGoal, dayCount) => {
  const {remainingCount, savedCount, startedTodayCount, languageCount} =
    workload;
  const precedingCount = savedCount + Math.min(startedTodayCount, dailyGoal);
  const delayDays = precedingCount / dailyGoal;
  const entriesPerDay = Math.floor(dailyGoal / languageCount);
  const capacity = Math.max(
    0,
    Math.floor((dayCount - delayDays) * entriesPerDay),
  );
  return {
    requiredDayCount: Math.ceil(delayDays + remainingCount / entriesPerDay),
    uncoveredCount: Math.max(0, remainingCount - capacity),
  };
};

const getPaceStatus = (
  {workload, dailyGoal, dayCount, isLevelSkipped},
  requiredGoal,
) => {
  if (dayCount <= 0) {
    return dayCount === 0 ? 'today' : 'past';
  }
  if (workload.remainingCount === 0) {
    return 'covered';
  }
  if (isLevelSkipped) {
    return 'levelSkipped';
  }
  if (requiredGoal === null) {
    return 'unreachable';
  }
  return requiredGoal <= dailyGoal ? 'onTime' : 'late';
};

/**
 * `requiredGoal` is the lowest daily goal that starts every entry before the exam, or null if none
 * does. `isLevelSkipped` means that new cards come from a level above the exam's.
 * @param {{workload: Workload, dailyGoal: number, dayCount: number, isLevelSkipped: boolean}} plan
 */
export const calculateExamPace = plan => {
  const {workload, dailyGoal, dayCount} = plan;
  const requiredGoal =
    DAILY_GOALS.find(
      goal => projectGoal(workload, goal, dayCount).uncoveredCount === 0,
    ) ?? null;
  return {
    ...projectGoal(workload, dailyGoal, dayCount),
    requiredGoal,
    status: getPaceStatus(plan, requiredGoal),
  };
};
