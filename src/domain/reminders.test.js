import {getMarchTime} from '../../test/records';
import {listReminderTimes} from './reminders';

const listTimes = (hour, hasStudiedToday) =>
  listReminderTimes({
    reminderTime: '21:00',
    hasStudiedToday,
    now: getMarchTime(2, hour),
  });

test('with no study, the first reminder is today', () => {
  expect(listTimes(20, false)[0]).toBe(getMarchTime(2, 21));
});

test('after study at 20:00, the first reminder is tomorrow', () => {
  expect(listTimes(20, true)[0]).toBe(getMarchTime(3, 21));
});

test('a reminder time that has passed is left out', () => {
  expect(listTimes(22, false)[0]).toBe(getMarchTime(3, 21));
});

test('reminders cover 30 days', () => {
  expect(listTimes(20, false).at(-1)).toBe(getMarchTime(31, 21));
});
