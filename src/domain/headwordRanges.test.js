import {findHeadwordRanges} from './headwordRanges';

const listMatches = (text, item) =>
  findHeadwordRanges(text, item).map(range => text.slice(...range));

test.each([
  ['苹果', '我吃苹果。', ['苹果']],
  ['见面', '我们见过面。', ['见', '面']],
  ['虽然……但是……', '虽然冷，但是很美。', ['虽然', '但是']],
])('finds %s in %s', (headword, text, expected) => {
  expect(listMatches(text, {lang: 'zh', headword})).toEqual(expected);
});

test.each([
  ['study', 'She studies law.', ['studies']],
  ['stop', 'The bus stopped.', ['stopped']],
  ['mull over', 'He mulled over it.', ['mulled over']],
  ['art', 'The party starts.', []],
])('finds whole forms of %s in %s', (headword, text, expected) => {
  expect(listMatches(text, {lang: 'en', headword})).toEqual(expected);
});

test('finds an irregular form', () => {
  expect(
    listMatches('We went home.', {
      lang: 'en',
      headword: 'go',
      variantForms: ['went'],
    }),
  ).toEqual(['went']);
});
