import {
  addClockMinutes,
  getLocalDate,
  listMonthWeeks,
  listWeekDates,
} from './dates';

test("the local date follows the device's zone", () => {
  expect(getLocalDate(Date.parse('2026-03-01T16:00Z'))).toBe('2026-03-02');
});

test.each(['2026-03-02', '2026-03-08'])(
  'the week of %s starts on Monday',
  localDate => {
    expect(listWeekDates(localDate)[0]).toBe('2026-03-02');
  },
);

test('a clock time wraps at midnight', () => {
  expect(addClockMinutes('00:00', -5)).toBe('23:55');
});

test('a month is padded to whole weeks from Monday', () => {
  const weeks = listMonthWeeks('2026-03-01');
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([...Array(6).fill(null), '2026-03-01']);
  expect(weeks[5]).toEqual([
    '2026-03-30',
    '2026-03-31',
    ...Array(5).fill(null),
  ]);
});
