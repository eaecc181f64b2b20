// Derives `deckCards`, which has a row for each card of each deck and none for orphans. Every
// dictionary entry has a level, and so at least one row.
import {OWN_DECK_ID, SAVED_DECK_ID} from './deckCards';
import {runTransaction} from './transactions';

// A change to `columns` of `table` affects `cardIds`, which is SQL over the changed row `new`.
const SOURCE_TABLES = [
  {table: 'cards', columns: ['state'], cardIds: 'new.id'},
  {
    table: 'cardPreferences',
    columns: ['suspended', 'known'],
    cardIds: 'new.id',
  },
  {table: 'words', columns: ['deleted', 'createdAt'], cardIds: 'new.id'},
  {
    table: 'groupWords',
    columns: ['deleted', 'createdAt'],
    cardIds: 'new.cardId',
  },
  {
    table: 'groups',
    columns: ['deleted'],
    cardIds:
      'SELECT cardId FROM groupWords WHERE groupId = new.id AND NOT deleted',
  },
];

/** Builds the statements that rewrite the rows of the SQL list `cardIds`, or without it all rows. */
const buildRefreshSql = cardIds => {
  const matchCard = column => (cardIds ? `${column} IN (${cardIds})` : 'true');
  const liveWords = `words WHERE ${matchCard('id')} AND NOT deleted`;
  const liveLinks = `groupWords WHERE ${matchCard('cardId')} AND NOT deleted
    AND EXISTS (SELECT 1 FROM groups WHERE id = groupId AND NOT deleted)
    AND (EXISTS (SELECT 1 FROM dictionary.entries WHERE id = entryId)
      OR EXISTS (SELECT 1 FROM words WHERE id = wordId AND NOT deleted))`;
  return `
    DELETE FROM deckCards WHERE ${matchCard('cardId')};
    INSERT INTO deckCards (cardId, deckId, position, state, suspended)
    SELECT cardId, deckId, min(position),
      iif(known, 'known', coalesce(state, 'new')), coalesce(suspended, false)
    FROM (
      SELECT entryId AS cardId, syllabus || ':' || level AS deckId, 0 AS position
      FROM dictionary.levelEntries WHERE ${matchCard('entryId')}
      UNION ALL SELECT id, '${OWN_DECK_ID}', createdAt FROM ${liveWords}
      UNION ALL SELECT id, '${SAVED_DECK_ID}', createdAt FROM ${liveWords}
      UNION ALL SELECT cardId, groupId, createdAt FROM ${liveLinks}
      UNION ALL SELECT cardId, '${SAVED_DECK_ID}', createdAt FROM ${liveLinks}
    )
    LEFT JOIN cards ON cards.id = cardId
    LEFT JOIN cardPreferences ON cardPreferences.id = cardId
    GROUP BY cardId, deckId;`;
};

// Only a temporary trigger can read the attached dictionary. Records are never physically deleted.
const buildTriggers = ({table, columns, cardIds}) => `
  CREATE TEMP TRIGGER ${table}Inserted AFTER INSERT ON main.${table}
  BEGIN ${buildRefreshSql(cardIds)} END;
  CREATE TEMP TRIGGER ${table}Updated AFTER UPDATE ON main.${table}
  WHEN ${columns.map(column => `new.${column} != old.${column}`).join(' OR ')}
  BEGIN ${buildRefreshSql(cardIds)} END;`;

/** Keeps `deckCards` current on this connection, and rebuilds it if the dictionary's levels changed. */
export const prepareDeckCards = database =>
  runTransaction(database, async () => {
    await database.execAsync(SOURCE_TABLES.map(buildTriggers).join(''));
    const isCurrent = await database.getFirstAsync(
      'SELECT 1 FROM deckMetadata JOIN dictionary.levelMetadata USING (levelChecksum)',
    );
    if (!isCurrent) {
      await database.execAsync(`${buildRefreshSql()}
        UPDATE deckMetadata SET levelChecksum = (SELECT levelChecksum FROM dictionary.levelMetadata)`);
    }
  });
