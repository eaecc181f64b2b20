import {
  getProviderName,
  isValidEmail,
  isValidUsername,
  normalizeEmail,
  normalizeSignInCode,
  normalizeUsername,
  suggestUsername,
} from './account';

test.each([
  [' Learner@Example.COM ', true],
  ['learner@example', false],
  ['learner example@example.com', false],
])('isValidEmail(%j) is %s', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test.each(['123 456', '123-456', 'Код: 123456\n', '１２３４５６'])(
  'the pasted code %j keeps its digits',
  text => {
    expect(normalizeSignInCode(text)).toBe('123456');
  },
);

test('a username loses its spaces, at sign and capitals', () => {
  expect(normalizeUsername(' @Toti_07 ')).toBe('toti_07');
});

test.each([0, 0.5, 0.999999])(
  'the username suggested for random value %d is valid',
  value => {
    expect(isValidUsername(suggestUsername(() => value))).toBe(true);
  },
);

test.each([
  ['facebook:1024', 'Facebook'],
  ['learner@example.com', null],
])('the provider of authId %s is %p', (authId, expectedName) => {
  expect(getProviderName(authId)).toBe(expectedName);
});

test.each(['bat＠example。com', '\u200ebat@example.com\u200b'])(
  'the address %j equals its clean form',
  email => {
    expect(normalizeEmail(email)).toBe('bat@example.com');
  },
);
