import {normalizeText} from './words';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const USERNAME_PATTERN = /^[a-z0-9_]{3,20}$/;
const USERNAME_STEMS = [
  'toti',
  'burged',
  'shonhor',
  'togoruu',
  'irves',
  'tahi',
  'mazaalai',
  'boljmor',
];

// A Chinese keyboard types full-width characters, and pasted text can hold invisible ones.
const normalizeIdentifier = text =>
  normalizeText(text).normalize('NFKC').toLowerCase();

export const normalizeEmail = email =>
  normalizeIdentifier(email).replaceAll('。', '.');

export const isValidEmail = email => EMAIL_PATTERN.test(normalizeEmail(email));

/** Keeps the digits of a typed or pasted code. */
export const normalizeSignInCode = text =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

export const normalizeUsername = username =>
  normalizeIdentifier(username).replace(/^@/, '');

export const isValidUsername = username =>
  USERNAME_PATTERN.test(normalizeUsername(username));

/** `random` returns a number in [0, 1). The result reveals nothing of the e-mail address. */
export const suggestUsername = random => {
  const stem = USERNAME_STEMS[Math.floor(random() * USERNAME_STEMS.length)];
  return `${stem}_${10000 + Math.floor(random() * 90000)}`;
};

/** Returns the provider of a `<provider>:<subject>` authId, or null for an e-mail address. */
export const getProviderName = authId => {
  const match = /^(\w)(\w*):/.exec(authId);
  return match && match[1].toUpperCase() + match[2];
};

export const hasPremium = (user, now) =>
  user.premiumUntil !== null && Date.parse(user.premiumUntil) > now;
