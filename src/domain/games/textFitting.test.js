import {fitText} from './textFitting';

const BOX = {width: 80, height: 76, maxFontSize: 17};

test('a short label keeps the maximum size', () => {
  expect(fitText('алим', BOX)).toEqual({lines: ['алим'], fontSize: 17});
});

test('a label shrinks before any word breaks', () => {
  expect(fitText('их сургуулийн шалгалт', BOX).lines).toEqual([
    'их',
    'сургуулийн',
    'шалгалт',
  ]);
});

test.each([
  ['анзаарагдахааргүй', ['анзаараг-', 'дахааргүй']],
  ['self-confident', ['self-con-', 'fident']],
])('%s is hyphenated at a syllable boundary', (word, expectedLines) => {
  expect(fitText(word, BOX).lines).toEqual(expectedLines);
});
