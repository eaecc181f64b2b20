import {API_URL} from '../support/addresses';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {openGame, openHub, quitGame} from '../support/games';
import {captureScreen, captureWithText} from '../support/screenshots';
import {drawStrokes, startWriting} from '../support/writing';

// These two run in the page, where the only worker is SQLite's.
const failDatabaseCalls = () => {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
};

const stallDatabaseCalls = () => {
  Worker.prototype.postMessage = () => {};
};

test('crash', async ({page}) => {
  // React cannot render an object as text.
  await page.route(`${API_URL}/sync`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({
      response,
      json: {...json, user: {...json.user, username: {}}},
    });
  });
  await openApp(page, await createLearner());
  await expect(getButton(page, 'Дахин эхлүүлэх')).toBeVisible();
  await captureScreen(page, 'failures/crash');
});

test('a database that does not open', async ({page}) => {
  await page.addInitScript(failDatabaseCalls);
  await openApp(page, await createLearner());
  await captureWithText(page, 'failures/open', 'Мэдээллийг нээж чадсангүй');
});

test('a failed grade and a failed read', async ({page}) => {
  await openApp(page, await createLearner());
  await pressButton(page, 'Давтаж эхлэх');
  await expect(getButton(page, 'Хариуг харах')).toBeVisible();
  await page.evaluate(failDatabaseCalls);
  await gradeCards(page, 1);
  await captureWithText(page, 'failures/grade', /^Хадгалж чадсангүй/);
  await pressButton(page, 'Хаах');
  await openTab(page, 'Багц');
  await expect(getText(page, /^Хадгалж чадсангүй/)).toBeHidden();
  await captureWithText(page, 'failures/read', 'Дахин оролдох');
});

test('an unsaved game result', async ({page}) => {
  await openHub(page, await createLearner());
  await openGame(page, 'Хөг таних');
  await page.evaluate(failDatabaseCalls);
  await pressButton(page, '1-р хөг');
  await quitGame(page);
  await captureWithText(page, 'failures/game', /^Үр дүнг хадгалж чадсангүй/);
});

test('an unsaved character', async ({page}) => {
  const {characters} = await startWriting(page, '人');
  await expect(getButton(page, 'Дараалал')).toBeVisible();
  await page.evaluate(failDatabaseCalls);
  await drawStrokes(page, characters[0].strokes);
  await captureWithText(page, 'failures/writing', 'Дахин хадгалах');
});

test('a slow import', async ({page}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Багц');
  await pressButton(page, 'Жагсаалт оруулах');
  await getLabel(page, 'Үгийн жагсаалт').fill('苹果');
  await pressButton(page, 'Урьдчилан харах');
  await pressButton(page, '1 үг оруулах');
  await getLabel(page, 'Бүлгийн нэр').fill('Хоол');
  await page.evaluate(stallDatabaseCalls);
  await pressButton(page, 'Үүсгэх');
  await captureScreen(page, 'failures/slow-import');
});

test('slow reads', async ({page}) => {
  await openApp(page, await createLearner());
  await expect(getButton(page, 'Давтаж эхлэх')).toBeVisible();
  await page.evaluate(stallDatabaseCalls);
  await pressButton(page, /^Миний ахиц/);
  await captureScreen(page, 'failures/slow-progress');
  await pressButton(page, 'Буцах');
  await openTab(page, 'Багц');
  await captureScreen(page, 'failures/slow-decks');
  await openTab(page, 'Нүүр');
  await pressButton(page, 'Давтаж эхлэх');
  await captureScreen(page, 'failures/slow-review');
});
