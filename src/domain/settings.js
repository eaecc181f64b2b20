export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 50;

export const DEFAULT_SETTINGS = {
  targets: ['zh'],
  zhLevel: 1,
  enLevel: 'A1',
  hskSyllabus: 'hskV3',
  dailyGoal: 10,
  newCardsPaused: false,
  // An exam is `{date, level}`.
  zhExam: null,
  enExam: null,
  reminderTime: '20:00',
  notificationsEnabled: true,
  timezone: null,
  theme: 'system',
};
