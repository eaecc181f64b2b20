import {checkTypedAnswer, isLatinAnswer} from './typedAnswers';

test.each([
  ['旅游', 'lǚ yóu', 'lv3you2', 'correct'],
  ['旅游', 'lǚ yóu', ' Lǚyóu ', 'correct'],
  ['旅游', 'lǚ yóu', 'lu:3 you2', 'correct'],
  ['旅游', 'lǚ yóu', 'LVYOU', 'toneless'],
  ['旅游', 'lǚ yóu', 'lv4you2', 'wrongTone'],
  ['旅游', 'lǚ yóu', 'lu3you2', 'wrong'],
  ['旅游', 'lǚ yóu', 'travel', 'wrong'],
  ['你好', 'nǐ hǎo', 'ni2 hao3', 'correct'],
  ['一起', 'yī qǐ', 'yi4qi3', 'correct'],
  ['妈妈', 'mā ma', 'ma1ma', 'correct'],
  ['哪儿', 'nǎ r', 'nar3', 'correct'],
  ['哪儿', 'nǎ r', 'na3er', 'correct'],
  ['方案', 'fāng àn', 'fangan', 'toneless'],
  ['方案', 'fāng àn', 'fāngàn', 'correct'],
])(
  '%s (%s) typed as "%s" is %s',
  (headword, reading, text, expectedVerdict) => {
    expect(checkTypedAnswer({lang: 'zh', headword, reading}, text)).toBe(
      expectedVerdict,
    );
  },
);

test.each([
  ['color', ' Color ', 'correct'],
  ['color', 'colour', 'correct'],
  ['color', 'collor', 'wrong'],
  ["o'clock", 'o’clock', 'correct'],
])('%s typed as "%s" is %s', (headword, text, expectedVerdict) => {
  const item = {lang: 'en', headword, variantForms: ['colour']};
  expect(checkTypedAnswer(item, text)).toBe(expectedVerdict);
});

test.each(['', ' 3 ', '你好', 'сolor'])('"%s" is not a Latin answer', text => {
  expect(isLatinAnswer(text)).toBe(false);
});
