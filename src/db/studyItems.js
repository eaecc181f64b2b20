import {indexById} from '../domain/lists';
import {NEW_CARD_SCHEDULE} from '../domain/scheduling';
import {listEntries} from './dictionary';
import {listRecords} from './records';

export const convertEntry = entry => ({
  ...entry,
  reading: entry.pinyin ?? entry.ipa,
  isOwnWord: false,
});

export const convertWord = word => ({
  ...word,
  levels: {},
  senses: [{meaningMn: word.meaningMn}],
  isOwnWord: true,
});

const getDisplayedState = (card, preference) => {
  if (preference?.suspended) {
    return 'suspended';
  }
  return preference?.known ? 'known' : card.state;
};

/**
 * Lists study items in the order of `cardIds`, without deleted words. A study item is a dictionary
 * entry or an own word in one shape: `{id, lang, headword, reading, meaningMn, senses, examples,
 * levels, isOwnWord, ownMeaningMn, card}`. `card.state` can also be `suspended` or `known`.
 */
export const listStudyItems = async (database, cardIds) => {
  const [entries, words, cards, preferences] = await Promise.all([
    listEntries(database, cardIds),
    listRecords(database, 'words', cardIds),
    listRecords(database, 'cards', cardIds).then(indexById),
    listRecords(database, 'cardPreferences', cardIds).then(indexById),
  ]);
  const sources = indexById([
    ...entries.map(convertEntry),
    ...words.map(convertWord),
  ]);
  return cardIds
    .filter(cardId => sources.has(cardId))
    .map(cardId => {
      const source = sources.get(cardId);
      const card = cards.get(cardId) ?? NEW_CARD_SCHEDULE;
      const preference = preferences.get(cardId);
      const ownMeaningMn = preference?.meaningMn ?? null;
      return {
        ...source,
        ownMeaningMn,
        meaningMn: ownMeaningMn ?? source.meaningMn,
        card: {...card, state: getDisplayedState(card, preference)},
      };
    });
};
