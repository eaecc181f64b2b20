import {normalizeText} from '../words';

const QUALIFIER_PATTERN = /[(（].*?[)）]/g;
// A separator inside parentheses belongs to the qualifier.
const GLOSS_PATTERN = /(?:[(（].*?[)）]|[^,;/，；、\n])+/g;
const MAX_QUALIFIED_LABEL_LENGTH = 26;
const MAX_LABEL_LENGTH = 40;

const splitGlosses = meaning =>
  (meaning.match(GLOSS_PATTERN) ?? []).map(normalizeText).filter(Boolean);

const removeQualifiers = gloss =>
  normalizeText(gloss.replace(QUALIFIER_PATTERN, '')) || gloss;

const toConflictKey = text => text.toLowerCase().replace(/[.!?]+$/, '');

/** Returns the first gloss of a study item, shortened for a tile. */
export const getMeaningLabel = ({meaningMn}) => {
  const [gloss = meaningMn] = splitGlosses(meaningMn);
  const label =
    gloss.length > MAX_QUALIFIED_LABEL_LENGTH ? removeQualifiers(gloss) : gloss;
  return label.length > MAX_LABEL_LENGTH
    ? `${label.slice(0, MAX_LABEL_LENGTH - 1).trim()}…`
    : label;
};

// `senses` keeps the dictionary's meanings when `meaningMn` is the learner's own.
const listConflictKeys = item =>
  [item.meaningMn, ...item.senses.map(sense => sense.meaningMn)]
    .flatMap(splitGlosses)
    .map(removeQualifiers)
    .concat(item.headword, getMeaningLabel(item))
    .map(toConflictKey);

/** Selects the first `maxCount` items of which no two share a headword or a gloss. */
export const selectDistinctItems = (items, maxCount = items.length) => {
  const usedKeys = new Set();
  const selectedItems = [];
  for (const item of items) {
    if (selectedItems.length === maxCount) {
      break;
    }
    const keys = listConflictKeys(item);
    if (!keys.some(key => usedKeys.has(key))) {
      keys.forEach(key => usedKeys.add(key));
      selectedItems.push(item);
    }
  }
  return selectedItems;
};
