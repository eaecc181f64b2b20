import {detectTextLanguage, groupIntoBlocks} from './pastedText';

const createWord = text => ({text, form: text});

test.each([
  ['我用 iPhone 学习', 'zh'],
  ['你好 nǐ hǎo, сайн уу', 'zh'],
  ['The word 茶 means tea', 'en'],
  ['Сайн уу? 123', null],
])('the language of "%s" is %s', (text, expectedLang) => {
  expect(detectTextLanguage(text)).toBe(expectedLang);
});

test('punctuation stays with its word, and a paragraph starts a block', () => {
  expect(
    groupIntoBlocks([createWord('好'), {text: '！”\n2. “'}, createWord('走')]),
  ).toEqual([
    [{...createWord('好'), suffix: '！”'}],
    [{text: '2.'}, {...createWord('走'), prefix: '“'}],
  ]);
});

test('a text without punctuation is cut into bounded blocks', () => {
  const blocks = groupIntoBlocks(Array(250).fill(createWord('好')));
  expect(blocks.map(block => block.length)).toEqual([120, 120, 10]);
});
