// Drives the app in the browser. Import `test` from here: it fails on an uncaught page error.
import {test as baseTest, chromium, expect} from '@playwright/test';
import {API_URL, APP_URL, STAND_IN_URL} from './addresses';

export {expect};

// A profile on disk: in an incognito context, each SQLite page costs a call between processes.
const provideBrowserContext = async runTest => {
  const context = await chromium.launchPersistentContext('');
  const pageErrors = [];
  context.on('weberror', webError => pageErrors.push(webError.error().stack));
  await runTest(context);
  await context.close();
  expect(pageErrors).toEqual([]);
};

export const test = baseTest.extend({
  context: ({}, runTest) => provideBrowserContext(runTest),
  page: ({context}, runTest) => runTest(context.pages()[0]),
  // Another phone.
  secondPage: ({}, runTest) =>
    provideBrowserContext(context => runTest(context.pages()[0])),
});

/** Opens the app signed in as `learner`, in a session of its own and with an empty database. */
export const openApp = async (page, learner) => {
  const response = await page.request.post(`${API_URL}/dev/login`, {
    data: {email: learner.email},
  });
  await page.goto(`${APP_URL}/metadata.json`);
  await page.evaluate(
    ({token, user}) => {
      localStorage.setItem('sessionToken', token);
      localStorage.setItem('sessionUser', JSON.stringify(user));
    },
    await response.json(),
  );
  await page.goto(APP_URL);
};

/** Goes offline and online again, which starts a sync. */
export const reconnectNetwork = async page => {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
};

/** Resolves to the route of the next request to `url`, which waits until the test handles it. */
export const interceptRequest = (page, url) =>
  new Promise(resolve => page.route(url, resolve, {times: 1}));

export const denyNotifications = page =>
  page.addInitScript(() => localStorage.setItem('pushFake:isDenied', 'true'));

export const selectRadio = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).last().click();

/** Screens under the current one stay mounted, so these match visible elements only. */
export const getText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const getLabel = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

export const requestCode = async (page, email) => {
  await getLabel(page, 'И-мэйл хаяг').fill(email);
  await pressButton(page, 'Код авах');
  await expect(getLabel(page, '6 оронтой код')).toBeVisible();
  const response = await page.request.get(`${STAND_IN_URL}/messages`, {
    params: {recipient: email},
  });
  const [message] = await response.json();
  return /\d{6}/.exec(message.body)[0];
};

export const signIn = async (page, email) => {
  const code = await requestCode(page, email);
  await getLabel(page, '6 оронтой код').fill(code);
};

/** Reveals and grades `cardCount` cards of an open review. */
export const gradeCards = async (page, cardCount, gradeLabel = 'Сайн') => {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton(page, 'Хариуг харах');
    await pressButton(page, new RegExp(`^${gradeLabel}`));
  }
};

export const quitReview = async page => {
  await expect(getButton(page, 'Хариуг харах')).toBeVisible();
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Дуусгах');
};
