// A card's id is the id of its dictionary entry (zh00042) or of its own word (a UUID).
const ENTRY_ID_PATTERN = /^(zh|en)\d{5}$/;

export const getCardSource = cardId =>
  ENTRY_ID_PATTERN.test(cardId)
    ? {entryId: cardId, wordId: null}
    : {entryId: null, wordId: cardId};
