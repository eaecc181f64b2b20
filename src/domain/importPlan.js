import {getAutofillFields, isHeadwordOf, validateHeadword} from './words';

/** Returns the language that most of `words` have. */
export const getMajorityLanguage = words =>
  words.filter(word => word.lang === 'en').length > words.length / 2
    ? 'en'
    : 'zh';

const selectEntry = (word, entries) =>
  entries.find(entry => entry.meaningMn === word.meaningMn) ??
  entries.find(entry => getAutofillFields(entry).reading === word.reading) ??
  entries[0];

const completeWord = (word, entry) => {
  if (!entry || !isHeadwordOf(word.headword, entry)) {
    return {...word, sourceEntryId: null};
  }
  const {reading, examples, sourceEntryId} = getAutofillFields(entry);
  return {
    ...word,
    reading: word.reading || reading,
    examples: word.examples.length > 0 ? word.examples : examples,
    sourceEntryId,
  };
};

/** Returns an existing word or entry with its `cardId`, a new word without one, or null. */
const resolveWord = (word, entries, ownWords) => {
  const isEquivalent = ({meaningMn}) =>
    !word.meaningMn || word.meaningMn === meaningMn;
  const ownWord = ownWords.find(isEquivalent);
  if (ownWord) {
    return {...ownWord, cardId: ownWord.id};
  }
  const entry = selectEntry(word, entries);
  const isExempt = validateHeadword(word.headword, word.lang) !== true;
  if (entry && (isEquivalent(entry) || isExempt)) {
    return {
      ...getAutofillFields(entry),
      lang: entry.lang,
      headword: entry.headword,
      cardId: entry.id,
    };
  }
  return word.meaningMn && !isExempt ? completeWord(word, entry) : null;
};

/** Decides what each parsed word becomes. Returns `{items, skippedRows}` in the order of `words`. */
export const planImport = ({words, lang, entriesByForm, ownWords}) => {
  const ownWordsByHeadword = new Map(
    ownWords.map(word => [word.headword.toLowerCase(), []]),
  );
  ownWords.forEach(word =>
    ownWordsByHeadword.get(word.headword.toLowerCase()).push(word),
  );
  const itemsByKey = new Map();
  const skippedRows = [];
  for (const word of words) {
    const skipWord = cause => skippedRows.push({text: word.headword, cause});
    if (word.lang !== lang) {
      skipWord('language');
      continue;
    }
    const item = resolveWord(
      word,
      entriesByForm.get(word.headword),
      ownWordsByHeadword.get(word.headword.toLowerCase()) ?? [],
    );
    const key = item?.cardId ?? `${word.headword}\t${word.meaningMn}`;
    if (!item) {
      skipWord('notInDictionary');
    } else if (itemsByKey.has(key)) {
      skipWord('duplicate');
    } else {
      itemsByKey.set(key, item);
    }
  }
  return {items: [...itemsByKey.values()], skippedRows};
};
