// Tone recognition. A question asks for the tone of a word's last syllable; `selection` holds the
// chosen tone.
import CONTOUR_FAILURES from '../../../assets/syllables/contourFailures.json';
import {shuffleList} from '../lists';
import {getTone, NEUTRAL_TONE, splitSyllables} from '../pinyin';
import {ERHUA_SUFFIX, SYLLABIC_NASALS} from '../pinyinSyllables';
import {listClipNames} from '../toneSandhi';
import {selectDistinctItems} from './glosses';
import {
  advanceQuestion,
  createQuestionRound,
  getCurrentQuestion,
} from './questions';
import {scoreAnswer} from './scoring';

export const TONES = [1, 2, 3, 4, NEUTRAL_TONE];

const MIN_QUESTION_COUNT = 4;
const MAX_QUESTION_COUNT = 10;
const MAX_SYLLABLE_COUNT = 2;
// Some disyllables have a full second tone, so that a word's length does not reveal the answer.
const QUESTION_QUOTAS = {
  monosyllable: 6,
  neutralDisyllable: 2,
  fullDisyllable: 2,
};

/** Lists the clips of the question's word, with `tone` on its last syllable. */
export const listToneClips = ({leadingClipNames, letters}, tone) => [
  ...leadingClipNames,
  `${letters}${tone}`,
];

/** Returns null unless the item has a reliable clip for each of the five answers. */
const createQuestion = item => {
  const {headword, reading} = item;
  const syllables =
    headword.length <= MAX_SYLLABLE_COUNT ? splitSyllables(reading) : null;
  if (
    syllables?.length !== headword.length ||
    syllables.includes(ERHUA_SUFFIX) ||
    getTone(syllables[0]) === NEUTRAL_TONE
  ) {
    return null;
  }
  const clipNames = listClipNames({headword, syllables});
  const question = {
    item,
    leadingClipNames: clipNames.slice(0, -1),
    letters: clipNames.at(-1).slice(0, -1),
    tone: getTone(syllables.at(-1)),
  };
  const hasFailedClip = TONES.flatMap(tone =>
    listToneClips(question, tone),
  ).some(clipName => CONTOUR_FAILURES.includes(clipName));
  return hasFailedClip || SYLLABIC_NASALS.has(question.letters)
    ? null
    : question;
};

const getQuestionType = ({leadingClipNames, tone}) => {
  if (leadingClipNames.length === 0) {
    return 'monosyllable';
  }
  return tone === NEUTRAL_TONE ? 'neutralDisyllable' : 'fullDisyllable';
};

const dealRound = (items, random) => {
  const questionsByItem = new Map(
    items
      .map(createQuestion)
      .filter(Boolean)
      .map(question => [question.item, question]),
  );
  const candidates = selectDistinctItems([...questionsByItem.keys()]).map(
    item => questionsByItem.get(item),
  );
  const quotaQuestions = Object.entries(QUESTION_QUOTAS).flatMap(
    ([type, quota]) =>
      candidates
        .filter(question => getQuestionType(question) === type)
        .slice(0, quota),
  );
  const questions = [...new Set([...quotaQuestions, ...candidates])].slice(
    0,
    MAX_QUESTION_COUNT,
  );
  return createQuestionRound(
    shuffleList(questions, random),
    MIN_QUESTION_COUNT,
  );
};

const applyInput = (state, {tone, responseMs}) => {
  const question = getCurrentQuestion(state);
  return {
    ...scoreAnswer(state, {
      isCorrect: tone === question.tone,
      item: question.item,
      responseMs,
    }),
    selection: [tone],
  };
};

export const TONE_RULES = {
  minItemCount: MIN_QUESTION_COUNT,
  dealRound,
  applyInput,
  advanceRound: advanceQuestion,
};
