import {calculateYearlyDiscountPercent, PRODUCT_IDS} from './plans';

const createPlans = prices =>
  Object.entries(prices).map(([period, price]) => ({
    productId: PRODUCT_IDS[period],
    price,
  }));

test.each([
  ['is rounded down', {month: 9900, year: 79900}, 32],
  ['is 0 for a yearly plan that costs more', {month: 1, year: 13}, 0],
  ['is 0 without a monthly plan', {year: 79900}, 0],
])('the yearly discount %s', (_, prices, expectedPercent) => {
  expect(calculateYearlyDiscountPercent(createPlans(prices))).toBe(
    expectedPercent,
  );
});
