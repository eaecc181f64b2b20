import {listRecords, writeRecords} from './records';
import {runTransaction} from './transactions';

const DEFAULT_PREFERENCE = {suspended: false, known: false, meaningMn: null};

/** The SQL for a card's displayed state, over left joins of `cards` and `cardPreferences`. */
export const CARD_STATE = `CASE
  WHEN suspended THEN 'suspended' WHEN known THEN 'known' ELSE coalesce(state, 'new') END`;

/** `changes` holds any of `suspended`, `known` and the learner's own `meaningMn`. */
export const updateCardPreference = (database, cardId, changes) =>
  runTransaction(database, async () => {
    const [preference = DEFAULT_PREFERENCE] = await listRecords(
      database,
      'cardPreferences',
      [cardId],
    );
    await writeRecords(database, 'cardPreferences', [
      {...preference, ...changes, id: cardId},
    ]);
  });
