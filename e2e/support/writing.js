import path from 'node:path';
import {buildWritingQueue} from '../../src/db/writingCharacters';
import {convertToCharacterPoint} from '../../src/features/writing/coordinates';
import {findEntryId} from '../../test/database';
import {getLabel, getText, openApp, openTab, pressButton} from './app';
import {createLearner} from './devices';

// assets/syllables/ren2.mp3 after 1 s of silence. Chromium's fake microphone reads only WAV.
const MICROPHONE_FILE_PATH = path.resolve(__dirname, '../fixtures/ren2.wav');

/** Options for `test.use` that grant a microphone which says rén once. */
export const MICROPHONE_OPTIONS = {
  launchOptions: [
    ({launchOptions}, runTests) =>
      runTests({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}%noloop`,
        ],
      }),
    {scope: 'worker'},
  ],
};

/** Opens writing from Home after a review of `headword`. Returns the session's `characters`. */
export const startWriting = async (page, headword) => {
  const learner = await createLearner();
  await learner.gradeCard(await findEntryId(learner.database, headword));
  await learner.syncDatabase();
  await openApp(page, learner);
  await pressButton(page, 'Ханз бичих');
  const {characters} = await buildWritingQueue(learner.database, {
    now: Date.now(),
  });
  return {learner, characters};
};

/** Opens writing from the dictionary's first result for `headword`. */
export const openWordWriting = async (page, headword) => {
  await openTab(page, 'Толь');
  await getLabel(page, 'Үг хайх').fill(headword);
  await getText(page, headword).first().click();
  await pressButton(page, 'Бичиж сурах');
};

/** Presses the pointer and moves it through `points`, which are in character coordinates. */
export const dragPointer = async (page, points) => {
  const canvas = getLabel(page, 'Ханз бичих талбай');
  // Waits until the layout is stable.
  await canvas.hover();
  const box = await canvas.boundingBox();
  const [left, top] = convertToCharacterPoint({x: 0, y: 0}, 1);
  const [right] = convertToCharacterPoint({x: 1, y: 0}, 1);
  const scale = box.width / (right - left);
  const movePointer = ([x, y]) =>
    page.mouse.move(box.x + (x - left) * scale, box.y + (top - y) * scale, {
      steps: 2,
    });
  await movePointer(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) {
    await movePointer(point);
  }
};

export const drawStroke = async (page, points) => {
  await dragPointer(page, points);
  await page.mouse.up();
};

export const drawStrokes = async (page, strokes) => {
  for (const {median} of strokes) {
    await drawStroke(page, median);
  }
};
