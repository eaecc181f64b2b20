import {reversePath} from '../../src/domain/strokeGeometry';
import {buildWord, saveRecords} from '../../test/records';
import {API_URL} from '../support/addresses';
import {
  expect,
  getButton,
  getText,
  interceptRequest,
  openApp,
  pressButton,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {captureScreen} from '../support/screenshots';
import {
  dragPointer,
  drawStroke,
  drawStrokes,
  MICROPHONE_OPTIONS,
  openWordWriting,
  startWriting,
} from '../support/writing';

test.use(MICROPHONE_OPTIONS);

const FALLING_CURVE = [0.86, 0.88, 0.8, 0.66, 0.55, 0.37, 0.2, 0.12];

const interceptScoring = page =>
  interceptRequest(page, `${API_URL}/speech/score`);

const recordAgain = async page => {
  const pendingRoute = interceptScoring(page);
  await pressButton(page, 'Дахин хэлэх');
  return pendingRoute;
};

test('tracing', async ({page}) => {
  const {characters} = await startWriting(page, '学生');
  const [{strokes}] = characters;
  await pressButton(page, 'Дараалал');
  await captureScreen(page, 'writing/stroke-order');
  await expect(getButton(page, 'Дараалал')).toBeVisible();
  await drawStrokes(page, strokes.slice(0, 5));
  await captureScreen(page, 'writing/tracing');
  await dragPointer(page, strokes[7].median);
  await page.screenshot({path: 'screenshots/writing/drawing.390-light.png'});
  await page.mouse.up();
  await page.screenshot({path: 'screenshots/writing/rejected.390-light.png'});
  await drawStroke(page, reversePath(strokes[5].median));
  await captureScreen(page, 'writing/backwards');
  await pressButton(page, 'Цээжээр');
  await drawStroke(page, strokes[0].median);
  await captureScreen(page, 'writing/hint-from-memory');
  await pressButton(page, 'Алгасах');
  await drawStrokes(page, strokes.slice(6));
  await pressButton(page, 'Одоо ярих боломжгүй');
  await captureScreen(page, 'writing/muted');
  await pressButton(page, 'Одоо ярьж болно');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('permission denied'));
  });
  await pressButton(page, 'Дуудлага шалгах');
  await captureScreen(page, 'writing/denied');
});

test('pronunciation and summary', async ({page}) => {
  const {characters} = await startWriting(page, '人');
  await drawStrokes(page, characters[0].strokes);
  await captureScreen(page, 'writing/ready');
  const pendingRoute = interceptScoring(page);
  await pressButton(page, 'Дуудлага шалгах');
  await captureScreen(page, 'writing/recording');
  const route = await pendingRoute;
  await captureScreen(page, 'writing/scoring');
  await route.fulfill({status: 422, json: {code: 'no_speech'}});
  await captureScreen(page, 'writing/silent');

  for (const json of [
    {
      score: 0,
      heardSyllable: 'zhuang',
      heardTone: 4,
      pitchCurve: FALLING_CURVE,
    },
    {score: 50, heardSyllable: 'ren', heardTone: 4, pitchCurve: FALLING_CURVE},
    {
      score: 100,
      heardSyllable: 'ren',
      heardTone: 2,
      pitchCurve: FALLING_CURVE.toReversed(),
    },
  ]) {
    await (await recordAgain(page)).fulfill({json});
    await expect(getText(page, `${json.score} оноо`)).toBeVisible();
    await captureScreen(page, `writing/score-${json.score}`);
  }
  await (await recordAgain(page)).abort();
  await captureScreen(page, 'writing/offline');
  await pressButton(page, 'Хаах');
  await captureScreen(page, 'writing/summary');
});

test('characters without stroke data', async ({page}) => {
  const learner = await createLearner();
  await saveRecords(learner.database, {
    words: [
      buildWord({headword: '牦牛', reading: 'máo niú', meaningMn: 'сарлаг'}),
      buildWord({headword: '鹦鹉', reading: 'yīng wǔ', meaningMn: 'тоть'}),
    ],
  });
  await learner.syncDatabase();
  await openApp(page, learner);
  await openWordWriting(page, '牦牛');
  await captureScreen(page, 'writing/skipped-character');
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Буцах');
  await openWordWriting(page, '鹦鹉');
  await captureScreen(page, 'writing/empty');
});
