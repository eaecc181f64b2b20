// Plays the games as a learner would: reads the screen and looks the answer up in the dictionary.
import {parseEntry} from '../../src/db/dictionary';
import {saveGameResult} from '../../src/db/gameResults';
import {getMeaningLabel} from '../../src/domain/games/glosses';
import {splitTiles} from '../../src/domain/sentenceTiles';
import {findEntryId} from '../../test/database';
import {buildGameResult} from '../../test/games';
import {expect, getText, openApp, pressButton} from './app';

export const saveResults = async (learner, results, now = Date.now()) => {
  for (const result of results) {
    await saveGameResult(learner.database, buildGameResult(result), now);
  }
  await learner.syncDatabase();
};

/** Makes `headwords` the learner's studied cards, which the games deal first. */
export const studyWords = async (learner, headwords) => {
  for (const headword of headwords) {
    await learner.gradeCard(await findEntryId(learner.database, headword), {
      daysAgo: 3,
    });
  }
  await learner.syncDatabase();
};

export const openHub = async (page, learner) => {
  await openApp(page, learner);
  await pressButton(page, /Тоглоом$/);
};

export const openGame = async (page, name) => {
  await pressButton(page, new RegExp(name));
  await expect(getText(page, '0 оноо')).toBeVisible();
};

export const quitGame = async page => {
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Тоглоомыг дуусгах');
};

export const getTiles = page =>
  page.getByTestId('tile-grid').getByRole('button');

export const listTileLabels = async (page, tileCount) => {
  await expect(getTiles(page)).toHaveCount(tileCount);
  return getTiles(page).evaluateAll(tiles => tiles.map(tile => tile.ariaLabel));
};

/** Returns the element of `labels` that is a meaning of `headword`, or undefined. */
const findMeaningLabel = async ({database}, headword, labels) => {
  const entries = await database.getAllAsync(
    'SELECT meaningMn FROM dictionary.entries WHERE headword = ?',
    [headword],
  );
  return entries.map(getMeaningLabel).find(label => labels.includes(label));
};

/** Lists the `[headword, meaning]` pairs among `labels`. */
export const listPairs = async (learner, labels) => {
  const pairs = await Promise.all(
    labels.map(async label => [
      label,
      await findMeaningLabel(learner, label, labels),
    ]),
  );
  return pairs.filter(([, meaning]) => meaning);
};

export const pressTiles = async (page, labels) => {
  for (const label of labels) {
    await pressButton(page, label);
  }
};

/** Answers the current question of Falling words, and returns its headword. */
export const answerFalling = async (page, learner, isCorrect) => {
  const labels = await listTileLabels(page, 3);
  const headword = await page.getByRole('heading').textContent();
  const meaning = await findMeaningLabel(learner, headword, labels);
  await pressButton(
    page,
    labels.find(label => (label === meaning) === isCorrect),
  );
  return headword;
};

const getFreeWordTiles = page =>
  page.getByRole('group', {name: 'Сонгох үгс'}).getByRole('button');

const sortWords = words =>
  words
    .map(word => word.toLowerCase())
    .sort()
    .join();

/** Lists the tile labels of the current sentence in the right order. */
export const listSentenceWords = async (page, {database}) => {
  const prompt = await page.getByTestId('sentence-prompt').textContent();
  const labels = await getFreeWordTiles(page).evaluateAll(tiles =>
    tiles.map(tile => tile.ariaLabel),
  );
  const rows = await database.getAllAsync(
    'SELECT * FROM dictionary.entries WHERE instr(details, ?)',
    [JSON.stringify(prompt)],
  );
  return rows
    .flatMap(row => parseEntry(row).examples)
    .map(example => splitTiles(example.text))
    .find(words => sortWords(words) === sortWords(labels))
    .map(word => (labels.includes(word) ? word : word.toLowerCase()));
};

export const selectWords = async (page, words) => {
  for (const word of words) {
    await getFreeWordTiles(page)
      .and(page.getByLabel(word, {exact: true}))
      .first()
      .click();
  }
};
