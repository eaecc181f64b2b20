import {ERHUA_CLIP_NAMES} from './erhuaClips';
import {getTone, NEUTRAL_TONE, toTonelessSyllable} from './pinyin';
import {ERHUA_SUFFIX, SYLLABIC_NASALS} from './pinyinSyllables';

const HAN_RUN_PATTERN = /[〇\u3400-\u9fff]+/g;
const ERHUA_FALLBACK_CLIP_NAME = 'er5';
const NASAL_CLIP_SYLLABLE = 'ng';

// 一 keeps tone 1 as an ordinal, as a digit and at the end of an inner word.
const CITATION_YI_PREFIX_PATTERN =
  /([第初周统唯单之专逐〇二三四五六七八九十]|星期|礼拜)$/;
const CITATION_YI_SUFFIX_PATTERN =
  /^([〇零一二三四五六七八九十]|[月号楼]$|月份|年级|等奖)/;

// Neutral syllables whose underlying tone still changes the preceding syllable.
const UNDERLYING_TONES = {个: 4, 里: 3, 想: 3, 法: 3};

const getTriggerTone = token =>
  token?.tone === NEUTRAL_TONE
    ? UNDERLYING_TONES[token.character]
    : token?.tone;

/**
 * Pairs syllables with characters and groups them into the phrases between
 * punctuation. When the counts differ, returns one phrase without characters.
 */
const splitPhrases = (headword, syllables) => {
  const tokens = syllables.map(syllable => ({
    letters: toTonelessSyllable(syllable),
    tone: getTone(syllable),
  }));
  const runs = headword.match(HAN_RUN_PATTERN) ?? [];
  if (runs.join('').length !== tokens.length) {
    return [tokens];
  }
  return runs.map(run =>
    [...run].map(character => ({...tokens.shift(), character})),
  );
};

const mergeErhua = tokens =>
  tokens
    .map((token, index) => ({
      ...token,
      hasErhua: tokens[index + 1]?.letters === ERHUA_SUFFIX,
    }))
    .filter(token => token.letters !== ERHUA_SUFFIX);

const getYiTone = (tokens, index) => {
  const characters = tokens.map(token => token.character);
  const prefix = characters.slice(0, index).join('');
  const suffix = characters.slice(index + 1).join('');
  if (
    suffix === '' ||
    CITATION_YI_PREFIX_PATTERN.test(prefix) ||
    CITATION_YI_SUFFIX_PATTERN.test(suffix)
  ) {
    return 1;
  }
  // 看一看 repeats a verb; 一步一步 does not.
  if (prefix.endsWith(suffix[0]) && !prefix.endsWith(`一${suffix[0]}`)) {
    return NEUTRAL_TONE;
  }
  return getTriggerTone(tokens[index + 1]) === 4 ? 2 : 4;
};

const getSpokenTone = (tokens, index) => {
  const {character, letters, tone} = tokens[index];
  const nextTone = getTriggerTone(tokens[index + 1]);
  if (character === '一' && letters === 'yi' && tone === 1) {
    return getYiTone(tokens, index);
  }
  if (character === '不' && tone === 4 && nextTone === 4) {
    return 2;
  }
  return tone === 3 && nextTone === 3 ? 2 : tone;
};

const listTokenClipNames = ({letters, hasErhua}, tone) => {
  const clipName =
    (SYLLABIC_NASALS.has(letters) ? NASAL_CLIP_SYLLABLE : letters) + tone;
  if (!hasErhua) {
    return [clipName];
  }
  return ERHUA_CLIP_NAMES.has(clipName)
    ? [ERHUA_CLIP_NAMES.get(clipName)]
    : [clipName, ERHUA_FALLBACK_CLIP_NAME];
};

/**
 * Returns the names of the bundled clips that pronounce a word, in playing
 * order. `syllables` is an array of marked syllables, with erhua as 'r'.
 */
export const listClipNames = ({headword, syllables}) =>
  splitPhrases(headword, syllables)
    .map(mergeErhua)
    .flatMap(tokens =>
      tokens.flatMap((token, index) =>
        listTokenClipNames(token, getSpokenTone(tokens, index)),
      ),
    );
