import {getEntryLevel, getSelectedLevel, LEVELS} from '../levels';
import {isHeadwordOf} from '../words';

const STATUS_BY_CARD_STATE = {
  known: 'known',
  review: 'known',
  learning: 'learning',
  suspended: 'learning',
};

const getSpellingRank = (form, item) => {
  if (item.headword.toLowerCase() === form) {
    return 0;
  }
  // A listed form ("is" of "be") is more likely than a generated one ("is" of "I").
  return isHeadwordOf(form, item) || item.variantForms?.includes(form) ? 1 : 2;
};

/** Sorts the study items that `form` can stand for: by spelling, then level, with own words first. */
export const sortByLikelihood = (form, items) => {
  const getLowestLevel = item =>
    item.isOwnWord ? 0 : Math.min(LEVELS.length, ...Object.values(item.levels));
  return [...items].sort(
    (first, second) =>
      getSpellingRank(form, first) - getSpellingRank(form, second) ||
      getLowestLevel(first) - getLowestLevel(second),
  );
};

/**
 * Returns `known`, `learning`, `new`, or `unlisted` without an `item`. An unstudied entry below the
 * selected level counts as known, since the queue never offers it.
 */
export const getWordStatus = (item, settings) => {
  if (!item) {
    return 'unlisted';
  }
  const level = getEntryLevel(item, settings) ?? Infinity;
  return (
    STATUS_BY_CARD_STATE[item.card.state] ??
    (level < getSelectedLevel(item.lang, settings) ? 'known' : 'new')
  );
};

/** `knownPercent` counts each occurrence of a word; `counts` counts distinct words by status. */
export const summarizeTokens = tokens => {
  const words = tokens.filter(token => token.form);
  const listWords = status => words.filter(word => word.status === status);
  const listDistinctIds = status => [
    ...new Set(listWords(status).map(word => word.items[0]?.id ?? word.form)),
  ];
  return {
    knownPercent: Math.floor(
      (100 * listWords('known').length) / Math.max(1, words.length),
    ),
    counts: Object.fromEntries(
      ['known', 'learning', 'new', 'unlisted'].map(status => [
        status,
        listDistinctIds(status).length,
      ]),
    ),
    newCardIds: listDistinctIds('new'),
  };
};
