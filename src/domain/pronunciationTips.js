import {getTone, toTonelessSyllable} from './pinyin';

export const SCORES = {correct: 100, wrongTone: 50, wrongSyllable: 0};

// Tip names by the expected initial or final. The first match applies.
const INITIAL_TIPS = [
  [/^[ptk]$/, 'aspirated'],
  [/^[bdg]$/, 'unaspirated'],
  [/^([zcs]h|r)$/, 'retroflex'],
  [/^[jqx]$/, 'palatal'],
  [/^[zcs]$/, 'dental'],
  [/^f$/, 'labiodental'],
  [/^l$/, 'lateral'],
];
const FINAL_TIPS = [
  [/^v/, 'frontRoundedVowel'],
  [/ng$/, 'velarNasal'],
  [/n$/, 'alveolarNasal'],
];
const ASPIRATED_AFFRICATES = {j: 'q', z: 'c', zh: 'ch'};

const splitSyllable = letters => {
  const [, initial, final] = /^([zcs]h|[^aeiouv]?)(.*)$/.exec(
    letters.replace(/^([jqxy])u/, '$1v'),
  );
  return {initial, final};
};

const findTipName = (tips, letters) =>
  tips.find(([pattern]) => pattern.test(letters))?.[1];

/** Names the one tip for a response of `POST /speech/score` to the marked `expectedSyllable`. */
export const selectTipName = (expectedSyllable, {score, heardSyllable}) => {
  if (score !== SCORES.wrongSyllable) {
    return `tone${getTone(expectedSyllable)}`;
  }
  const expected = splitSyllable(toTonelessSyllable(expectedSyllable));
  const heard = splitSyllable(heardSyllable);
  if (expected.initial === heard.initial) {
    return findTipName(FINAL_TIPS, expected.final) ?? 'final';
  }
  if (ASPIRATED_AFFRICATES[heard.initial] === expected.initial) {
    return 'aspirated';
  }
  if (ASPIRATED_AFFRICATES[expected.initial] === heard.initial) {
    return 'unaspirated';
  }
  return findTipName(INITIAL_TIPS, expected.initial) ?? 'initial';
};
