import {getPostLength, normalizePostText} from './posts';

test('keeps line breaks and removes NUL and lone surrogates', () => {
  expect(normalizePostText(' а\0\nб\ud83e🦜 \n')).toBe('а\nб🦜');
});

test('counts an emoji as one character', () => {
  expect(getPostLength(' 🦜好 ')).toBe(2);
});
