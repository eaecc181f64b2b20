import {buildStudyItem, createSeededRandom} from '../../../test/games';
import {createGameState} from './gameState';
import {listToneClips} from './tone';

const buildItem = (headword, reading) =>
  buildStudyItem(headword, `утга ${headword}`, {reading});

const FILLER_ITEMS = [
  buildItem('妈', 'mā'),
  buildItem('人', 'rén'),
  buildItem('我', 'wǒ'),
  buildItem('大', 'dà'),
];

const findQuestion = (headword, reading) => {
  const item = buildItem(headword, reading);
  const {questions} = createGameState(
    'tone',
    [item, ...FILLER_ITEMS],
    createSeededRandom(1),
  );
  return questions.find(question => question.item === item);
};

test.each([
  ['绿', 'lǜ', ['lv4']],
  ['朋友', 'péng you', ['peng2', 'you5']],
  ['你好', 'Ni3hao3', ['ni2', 'hao3']],
])('%s (%s) plays %j', (headword, reading, expectedClips) => {
  const question = findQuestion(headword, reading);
  expect(listToneClips(question, question.tone)).toEqual(expectedClips);
});

test.each([
  ['a neutral tone on its own', '的', 'de'],
  ['erhua', '哪儿', 'nǎ r'],
  ['a syllabic nasal', '嗯', 'ǹg'],
  ['a clip with a failed contour', '辣', 'là'],
  ['a failed contour among its other tones', '考', 'kǎo'],
  ['a failed contour on its first syllable', '耐心', 'nài xīn'],
  ['three syllables', '图书馆', 'tú shū guǎn'],
  ['no tone marks', '苹果', 'pingguo'],
  ['no reading', '茶', ''],
])('a word with %s is left out', (_, headword, reading) => {
  expect(findQuestion(headword, reading)).toBeUndefined();
});
