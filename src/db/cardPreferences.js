import {listRecords, writeRecords} from './records';
import {runTransaction} from './transactions';

const DEFAULT_PREFERENCE = {suspended: false, known: false, meaningMn: null};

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
