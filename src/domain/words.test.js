import {
  normalizeWord,
  validateGroupName,
  validateHeadword,
  validateMeaning,
} from './words';

test.each([
  ['zh', '苹果', true],
  ['zh', ' 苹 果\u200b', true],
  ['zh', '𠮷'.repeat(8), true],
  ['zh', '学'.repeat(9), false],
  ['zh', 'apple', false],
  ['zh', '你好！', false],
  ['zh', '', false],
  ['en', 'mother-in-law’s café', true],
  ['en', 'a'.repeat(40), true],
  ['en', 'a'.repeat(41), false],
  ['en', "-'", false],
  ['en', 'mp3', false],
  ['en', 'алим', false],
])('validity of the %s headword %j is %s', (lang, headword, isValid) => {
  expect(validateHeadword(headword, lang) === true).toBe(isValid);
});

test.each(['', ' \n', '\u0085', '\0', 'а'.repeat(501)])(
  'invalid meaning %# is refused',
  text => {
    expect(validateMeaning(text)).toEqual(expect.any(String));
  },
);

test('a group name is measured in code points, as on the server', () => {
  expect(validateGroupName('🍎'.repeat(40))).toBe(true);
  expect(validateGroupName('а'.repeat(41))).toEqual(expect.any(String));
});

test('normalizeWord cleans typed fields and drops empty examples', () => {
  expect(
    normalizeWord({
      lang: 'zh',
      headword: ' 可爱 ',
      reading: 'Ke3 ai4',
      meaningMn: ' хөөрхөн\0\ud83d ',
      examples: [{text: ' ', mn: ''}],
    }),
  ).toEqual({
    lang: 'zh',
    headword: '可爱',
    reading: "kě'ài",
    meaningMn: 'хөөрхөн',
    examples: [],
  });
});
