import {v4 as createUuid} from 'uuid';
import {getCardSource} from '../domain/cardIds';
import {normalizeText} from '../domain/words';
import {deleteRecords, listRecords, writeRecords} from './records';
import {runTransaction} from './transactions';

export const getLinkId = (groupId, cardId) => `${groupId}:${cardId}`;

export const getGroup = async (database, groupId) =>
  (await listRecords(database, 'groups', [groupId]))[0] ?? null;

/** Lists groups, newest first; with `lang`, only that language's. */
export const listGroups = (database, lang = null) =>
  database.getAllAsync(
    `SELECT id, name, lang FROM groups
     WHERE NOT deleted AND lang = coalesce(?, lang) ORDER BY createdAt DESC`,
    [lang],
  );

/** Lists the ids of the groups that hold every one of `cardIds`. */
export const listContainingGroupIds = async (database, cardIds) => {
  const rows = await database.getAllAsync(
    `SELECT groupId FROM groupWords INDEXED BY groupWordsByCard
     WHERE cardId IN (SELECT value FROM json_each(?)) AND NOT deleted
       AND EXISTS (SELECT 1 FROM groups WHERE id = groupId AND NOT deleted)
     GROUP BY groupId HAVING count(*) = ?`,
    [JSON.stringify(cardIds), new Set(cardIds).size],
  );
  return rows.map(row => row.groupId);
};

/** Returns the new group's id. The caller holds a transaction. */
export const writeGroup = async (database, {name, lang}) => {
  const id = createUuid();
  await writeRecords(database, 'groups', [
    {id, name: normalizeText(name), lang, createdAt: Date.now()},
  ]);
  return id;
};

/**
 * Appends the `cardIds` that the group lacks, in order, and returns a link for each of `cardIds`.
 * The caller holds a transaction.
 */
export const writeLinks = async (database, {groupId, cardIds}) => {
  const existingLinks = await listRecords(
    database,
    'groupWords',
    cardIds.map(cardId => getLinkId(groupId, cardId)),
  );
  const existingIds = new Set(existingLinks.map(link => link.id));
  const {lastCreatedAt} = await database.getFirstAsync(
    'SELECT max(createdAt) AS lastCreatedAt FROM groupWords WHERE groupId = ? AND NOT deleted',
    [groupId],
  );
  // createdAt is the order of a group's list and of its new cards, so each link gets its own.
  const firstCreatedAt = Math.max(Date.now(), (lastCreatedAt ?? 0) + 1);
  const links = cardIds.map((cardId, index) => ({
    id: getLinkId(groupId, cardId),
    groupId,
    ...getCardSource(cardId),
    createdAt: firstCreatedAt + index,
  }));
  await writeRecords(
    database,
    'groupWords',
    links.filter(link => !existingIds.has(link.id)),
  );
  return links;
};

/** Creates a group that holds `cardIds`, and returns its id. */
export const createGroup = (database, {name, lang, cardIds = []}) =>
  runTransaction(database, async () => {
    const groupId = await writeGroup(database, {name, lang});
    await writeLinks(database, {groupId, cardIds});
    return groupId;
  });

export const renameGroup = (database, {groupId, name}) =>
  runTransaction(database, async () => {
    const groups = await listRecords(database, 'groups', [groupId]);
    await writeRecords(
      database,
      'groups',
      groups.map(group => ({...group, name: normalizeText(name)})),
    );
  });

/** Keeps the group's words and cards. Reads hide the links of a deleted group. */
export const deleteGroup = (database, groupId) =>
  runTransaction(database, () => deleteRecords(database, 'groups', [groupId]));

export const addToGroup = (database, {groupId, cardIds}) =>
  runTransaction(database, () => writeLinks(database, {groupId, cardIds}));

export const removeFromGroup = (database, {groupId, cardIds}) =>
  runTransaction(database, () =>
    deleteRecords(
      database,
      'groupWords',
      cardIds.map(cardId => getLinkId(groupId, cardId)),
    ),
  );
