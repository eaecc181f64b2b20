// Sentence building. `selection` holds the tiles of the built sentence, in order.
import {shuffleList} from '../lists';
import {
  formatSentence,
  MAX_TILE_COUNT,
  MIN_TILE_COUNT,
  splitTiles,
} from '../sentenceTiles';
import {normalizeText} from '../words';
import {
  advanceQuestion,
  createQuestionRound,
  getCurrentQuestion,
} from './questions';
import {scoreAnswer} from './scoring';

const MIN_QUESTION_COUNT = 3;
const MAX_QUESTION_COUNT = 10;
const SPEED_WINDOW_PER_TILE_MS = 4000;
const CHINESE_CHARACTER_TOKEN = /[〇\u3400-\u9fff]|[a-z\d]+/gi;
// The pronoun I, titles, acronyms, and the name that most often starts an example.
const ALWAYS_CAPITALIZED = /^(I$|I['’]|(Mr|Mrs|Ms|Dr)\.|.+[A-Z]|Mongol)/;

const splitWords = ({lang, headword}, text) => {
  const words = splitTiles(normalizeText(text)).filter(Boolean);
  if (lang === 'zh') {
    // A learner types a Chinese example without spaces.
    return words.length < MIN_TILE_COUNT
      ? (text.match(CHINESE_CHARACTER_TOKEN) ?? [])
      : words;
  }
  // The sentence's capital would reveal its first tile.
  return words.map((word, index) =>
    index > 0 || word === headword || ALWAYS_CAPITALIZED.test(word)
      ? word
      : word.toLowerCase(),
  );
};

const joinWords = (lang, words) =>
  words.join(lang === 'zh' ? '' : ' ').toLowerCase();

/** Returns the example's text or alternative that `tiles` spell, or undefined. */
const findAcceptedText = ({item, example}, tiles) => {
  const builtText = joinWords(
    item.lang,
    tiles.map(tile => tile.text),
  );
  return [example.text, ...(example.alternatives ?? [])].find(
    text => joinWords(item.lang, splitWords(item, text)) === builtText,
  );
};

/** Returns null if `example` has no translation, an unsupported tile count or no wrong order. */
const createQuestion = (item, example, random) => {
  const words = splitWords(item, example.text);
  if (
    !example.mn ||
    words.length < MIN_TILE_COUNT ||
    words.length > MAX_TILE_COUNT
  ) {
    return null;
  }
  const readings = example.pinyin
    ? splitTiles(example.pinyin.toLowerCase())
    : [];
  const shuffledTiles = shuffleList(
    words.map((text, id) => ({id, text, reading: readings[id]})),
    random,
  );
  const tiles = shuffledTiles
    .map((_, offset) => [
      ...shuffledTiles.slice(offset),
      ...shuffledTiles.slice(0, offset),
    ])
    .find(rotation => !findAcceptedText({item, example}, rotation));
  return tiles ? {item, example, tiles} : null;
};

const dealRound = (items, random) => {
  const questionsByText = new Map();
  for (const item of items) {
    if (questionsByText.size === MAX_QUESTION_COUNT) {
      break;
    }
    const question = shuffleList(item.examples, random)
      .filter(example => !questionsByText.has(example.text))
      .map(example => createQuestion(item, example, random))
      .find(Boolean);
    if (question) {
      questionsByText.set(question.example.text, question);
    }
  }
  // Short sentences come first.
  const questions = [...questionsByText.values()].sort(
    (first, second) => first.tiles.length - second.tiles.length,
  );
  return createQuestionRound(questions, MIN_QUESTION_COUNT);
};

export const isSentenceComplete = state =>
  state.selection.length === getCurrentQuestion(state).tiles.length;

/** Returns `{text, pinyin}` of the built sentence if it is accepted, and otherwise of the example. */
export const getSolution = state => {
  const question = getCurrentQuestion(state);
  const {item, example} = question;
  const text = findAcceptedText(question, state.selection) ?? example.text;
  return {
    text: formatSentence(text, item.lang),
    pinyin: text === example.text ? example.pinyin : undefined,
  };
};

const toggleTile = (state, tile) => ({
  ...state,
  selection: state.selection.includes(tile)
    ? state.selection.filter(selectedTile => selectedTile !== tile)
    : [...state.selection, tile],
});

const submitSentence = (state, responseMs) => {
  const question = getCurrentQuestion(state);
  return isSentenceComplete(state)
    ? scoreAnswer(state, {
        isCorrect: Boolean(findAcceptedText(question, state.selection)),
        item: question.item,
        responseMs,
        speedWindowMs: question.tiles.length * SPEED_WINDOW_PER_TILE_MS,
      })
    : state;
};

export const SENTENCE_RULES = {
  minItemCount: MIN_QUESTION_COUNT,
  dealRound,
  applyInput: (state, {type, tile, responseMs}) =>
    type === 'submit'
      ? submitSentence(state, responseMs)
      : toggleTile(state, tile),
  advanceRound: advanceQuestion,
};
