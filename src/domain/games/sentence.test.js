import {
  applyActions,
  buildStudyItem,
  createSeededRandom,
  selectTiles,
  submitWords,
} from '../../../test/games';
import {createGameState} from './gameState';
import {getCurrentQuestion} from './questions';
import {getSolution} from './sentence';

const buildItem = (lang, example) =>
  buildStudyItem('Monday', example.text, {
    lang,
    examples: [{mn: 'Орчуулга.', ...example}],
  });

const FILLER_ITEMS = ['a b c', 'd e f', 'g h j'].map(text =>
  buildItem('en', {text}),
);

/** Returns a state whose current question is `example`, or null if the example was left out. */
const startQuestion = (lang, example) => {
  const item = buildItem(lang, example);
  const state = createGameState(
    'sentence',
    [item, ...FILLER_ITEMS],
    createSeededRandom(1),
  );
  const questionIndex = state.questions.findIndex(
    question => question.item === item,
  );
  return questionIndex < 0 ? null : {...state, questionIndex};
};

const listOrderedTiles = state =>
  [...getCurrentQuestion(state).tiles].sort(
    (first, second) => first.id - second.id,
  );

const SCHOOL_EXAMPLE = {
  text: '我 明天 去 学校。',
  pinyin: 'Wǒ míngtiān qù xuéxiào.',
  alternatives: ['明天 我 去 学校'],
};

test('an alternative order is right, and is the sentence that is spoken', () => {
  const state = submitWords(startQuestion('zh', SCHOOL_EXAMPLE), [
    '明天',
    '我',
    '去',
    '学校',
  ]);
  expect(state.correct).toBe(1);
  expect(getSolution(state)).toEqual({text: '明天我去学校'});
});

test('a wrong order shows the example', () => {
  const state = submitWords(startQuestion('zh', SCHOOL_EXAMPLE), [
    '去',
    '我',
    '学校',
    '明天',
  ]);
  expect(state.feedback.isCorrect).toBe(false);
  expect(getSolution(state)).toEqual({
    text: '我明天去学校。',
    pinyin: SCHOOL_EXAMPLE.pinyin,
  });
});

test('two identical tiles can be swapped', () => {
  const state = startQuestion('en', {text: 'The cat saw the dog.'});
  const [firstThe, cat, saw, secondThe, dog] = listOrderedTiles(state);
  const builtState = selectTiles(state, [secondThe, cat, saw, firstThe, dog]);
  expect(applyActions(builtState, [{type: 'submit'}]).correct).toBe(1);
});

test('a second tap takes a tile back', () => {
  const state = startQuestion('zh', SCHOOL_EXAMPLE);
  const [first, second] = listOrderedTiles(state);
  expect(selectTiles(state, [first, second, first]).selection).toEqual([
    second,
  ]);
});

test('an incomplete sentence is not scored', () => {
  expect(submitWords(startQuestion('zh', SCHOOL_EXAMPLE), ['我']).total).toBe(
    0,
  );
});

test('pinyin has no capital or punctuation on a tile', () => {
  const tiles = listOrderedTiles(startQuestion('zh', SCHOOL_EXAMPLE));
  expect(tiles.map(tile => tile.reading)).toEqual([
    'wǒ',
    'míngtiān',
    'qù',
    'xuéxiào',
  ]);
});

test.each([
  ['en', 'We live in Darkhan.', 'we|live|in|Darkhan'],
  ['en', 'A dog barked!', 'a|dog|barked'],
  ['en', "I'm at home.", "I'm|at|home"],
  ['en', 'Mr. Green is here.', 'Mr.|Green|is|here'],
  ['en', 'Monday is busy.', 'Monday|is|busy'],
  ['en', ' It  is cold . ', 'it|is|cold'],
  ['zh', '我喝奶茶。', '我|喝|奶|茶'],
])('the %s example "%s" has the tiles %s', (lang, text, expectedTiles) => {
  const tiles = listOrderedTiles(startQuestion(lang, {text}));
  expect(tiles.map(tile => tile.text).join('|')).toBe(expectedTiles);
});

test.each([
  ['2 tiles', {text: 'Thank you.'}],
  ['13 tiles', {text: 'a b c d e f g h i j k l m'}],
  ['no translation', {text: 'It is cold.', mn: ''}],
  ['no wrong order', {text: 'Go, go, go!'}],
])('an example with %s is left out', (_, example) => {
  expect(startQuestion('en', example)).toBeNull();
});
