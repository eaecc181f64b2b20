import {readFileSync} from 'node:fs';
import {getSettings} from '../src/db/settings';
import {
  denyNotifications,
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  openApp,
  openTab,
  pressButton,
  reconnectNetwork,
  selectRadio,
  test,
} from './support/app';
import {createLearner, createUniqueName} from './support/devices';

const openProvider = async (page, name) => {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, `${name} бүртгэлээр нэвтрэх`);
  return popupPromise;
};

const signInWithProvider = async (page, name, email) => {
  const popup = await openProvider(page, name);
  await popup.getByLabel('E-mail').fill(email);
  await pressButton(popup, 'Continue');
};

const selectOption = async (page, rowName, optionName) => {
  await pressButton(page, rowName);
  await selectRadio(page, optionName);
};

const expectReminderUpdate = (page, expectedCall) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        globalThis.pushFake.calls.findLast(({name}) =>
          ['schedule', 'cancelReminders'].includes(name),
        ),
      ),
    )
    .toMatchObject(expectedCall);

const listStorageKeys = page => page.evaluate(() => Object.keys(localStorage));

/** expo-sqlite writes a database's path at the start of its file in the browser. */
const hasDatabaseFile = (page, userId) =>
  page.evaluate(async fileName => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite');
    const headers = await Array.fromAsync(directory.values(), async handle =>
      (await handle.getFile()).slice(0, 512).text(),
    );
    return headers.some(header => header.includes(fileName));
  }, `account-${userId}.db`);

test('social sign-in joins the e-mail account, after a cancelled attempt', async ({
  page,
}) => {
  const learner = await createLearner();
  await page.goto('/');
  await pressButton(await openProvider(page, 'Google'), 'Cancel');
  await signInWithProvider(page, 'Apple', learner.email);
  await expect(getText(page, learner.user.username)).toBeVisible();
});

test('a new social account goes to onboarding', async ({page}) => {
  await page.goto('/');
  await signInWithProvider(
    page,
    'Facebook',
    `${createUniqueName()}@example.com`,
  );
  await expect(getText(page, /Ямар хэл сурах вэ/)).toBeVisible();
});

test('settings change offline, warn at sign-out and sync on reconnect', async ({
  page,
  context,
}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await openTab(page, 'Би');
  await context.setOffline(true);
  await selectOption(page, /HSK хөтөлбөр/, /HSK 2\.0/);
  await selectOption(page, /Сануулах цаг/, /08:00/);
  await pressButton(page, 'Болсон');
  await expectReminderUpdate(page, {reminderTime: '08:00'});
  await pressButton(page, 'Гарах');
  await expect(getText(page, /өөрчлөлт хараахан илгээгдээгүй/)).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, /^Ахиц тань хадгалагдсан/)).toBeVisible();
  await pressButton(page, 'Тийм, гарах');
  await expectReminderUpdate(page, {name: 'cancelReminders'});
  await learner.syncDatabase();
  expect(await getSettings(learner.database)).toMatchObject({
    hskSyllabus: 'hskV2',
    reminderTime: '08:00',
  });
});

test("study on another device cancels today's reminder", async ({page}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await expectReminderUpdate(page, {hasStudiedToday: false});
  await learner.gradeCard('zh00001');
  await learner.syncDatabase();
  await reconnectNetwork(page);
  await expectReminderUpdate(page, {hasStudiedToday: true});

  await openTab(page, 'Би');
  await page.getByRole('switch', {name: 'Өдөр бүр сануулах'}).click();
  await expectReminderUpdate(page, {name: 'cancelReminders'});
});

test('the banner restores permission, and a tapped reminder opens the review', async ({
  page,
}) => {
  await denyNotifications(page);
  await openApp(page, await createLearner());
  const tokenResponse = page.waitForResponse('**/account/push-token');
  await pressButton(page, 'Нээх');
  expect((await tokenResponse).status()).toBe(200);
  await expect(getText(page, /^Мэдэгдэл хаалттай/)).toBeHidden();

  await page.evaluate(() => globalThis.pushFake.tapReminder());
  await gradeCards(page, 1);
  await expectReminderUpdate(page, {hasStudiedToday: true});
});

test('the export holds the changed username and the reviews', async ({
  page,
}) => {
  const learner = await createLearner();
  await learner.gradeCard('zh00001');
  await learner.syncDatabase();
  await openApp(page, learner);
  await openTab(page, 'Би');
  const username = createUniqueName();
  await pressButton(page, 'Нэрээ солих');
  await getLabel(page, 'Хэрэглэгчийн нэр').fill(` @${username.toUpperCase()}`);
  await pressButton(page, 'Хадгалах');

  const download = page.waitForEvent('download');
  await pressButton(page, /Мэдээллээ татах/);
  expect(JSON.parse(readFileSync(await (await download).path()))).toMatchObject(
    {
      account: {username},
      records: {reviewLogs: [{cardId: 'zh00001'}]},
    },
  );
});

test('deletion signs out and clears both phones', async ({
  page,
  secondPage,
}) => {
  const learner = await createLearner();
  for (const devicePage of [page, secondPage]) {
    await openApp(devicePage, learner);
    await openTab(devicePage, 'Би');
  }
  await expect(async () =>
    expect(await hasDatabaseFile(page, learner.user.id)).toBe(true),
  ).toPass();
  await pressButton(page, 'Бүртгэл устгах');
  await pressButton(page, 'Бүрмөсөн устгах');
  await expect(getButton(page, 'Код авах')).toBeVisible();
  await reconnectNetwork(secondPage);

  for (const devicePage of [page, secondPage]) {
    await expect(
      getText(devicePage, 'Энэ бүртгэл устгагдсан байна.'),
    ).toBeVisible();
    await expectReminderUpdate(devicePage, {name: 'cancelReminders'});
    await expect(async () => {
      expect(await listStorageKeys(devicePage)).toEqual(['sessionUser']);
      expect(await hasDatabaseFile(devicePage, learner.user.id)).toBe(false);
    }).toPass();
  }
});
