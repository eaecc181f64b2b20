import {API_URL} from './support/addresses';
import {
  expect,
  getButton,
  getLabel,
  getText,
  gradeCards,
  openApp,
  pressButton,
  requestCode,
  signIn,
  test,
} from './support/app';
import {
  createDevice,
  createLearner,
  createUniqueName,
  fetchServerData,
} from './support/devices';

const createEmail = () => `${createUniqueName()}@example.com`;

/** Revokes the browser's token, then reviews five cards, whose sync gets a 401. */
const queueReviewsWithRevokedToken = async (page, learner) => {
  await openApp(page, learner);
  await pressButton(page, 'Давтаж эхлэх');
  await gradeCards(page, 5);
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  await page.request.delete(`${API_URL}/auth/session`, {
    headers: {Authorization: `Bearer ${token}`},
  });
  await pressButton(page, 'Хаах');
  await expect(getText(page, /^Дахин нэвтрээрэй/)).toBeVisible();
};

test('a wrong code shows its own message', async ({page}) => {
  await page.goto('/');
  const code = await requestCode(page, createEmail());
  await getLabel(page, '6 оронтой код').fill(
    code === '000000' ? '000001' : '000000',
  );
  await expect(
    getText(page, 'Код буруу байна. Дахин шалгаарай.'),
  ).toBeVisible();
});

test('a code request that failed offline succeeds on retry', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await getLabel(page, 'И-мэйл хаяг').fill(createEmail());
  await context.setOffline(true);
  await pressButton(page, 'Код авах');
  await expect(getText(page, 'Сүлжээ байхгүй')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Дахин оролдох');
  await expect(getLabel(page, '6 оронтой код')).toBeVisible();
});

test('a taken username shows its own message', async ({page}) => {
  const {user} = await createLearner();
  await openApp(page, await createDevice(createEmail()));
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    await pressButton(page, 'Үргэлжлүүлэх');
  }
  await getLabel(page, 'Хэрэглэгчийн нэр').fill(user.username.toUpperCase());
  await pressButton(page, 'Суралцаж эхлэх');
  await expect(getText(page, /^Энэ нэрийг өөр хүн авсан/)).toBeVisible();
});

test('a grade survives a restart in mid-session with the server unreachable', async ({
  page,
}) => {
  await openApp(page, await createLearner());
  await pressButton(page, 'Давтаж эхлэх');
  await page.route(`${API_URL}/**`, route => route.abort());
  await gradeCards(page, 1);
  await expect(getButton(page, 'Хариуг харах')).toBeVisible();
  await page.reload();
  await expect(getLabel(page, 'Өнөөдрийн оноо: 2 XP')).toBeVisible();
});

test('reviews queued at a 401 reach the server after the next sign-in', async ({
  page,
}) => {
  const learner = await createLearner();
  await queueReviewsWithRevokedToken(page, learner);
  await signIn(page, learner.email);
  await expect
    .poll(async () => (await fetchServerData(learner)).reviewLogs)
    .toHaveLength(5);
});

test("another account on the phone never gets the first one's queue", async ({
  page,
}) => {
  const otherLearner = await createLearner();
  await queueReviewsWithRevokedToken(page, await createLearner());
  await signIn(page, otherLearner.email);
  await expect(getLabel(page, 'Өнөөдрийн оноо: 0 XP')).toBeVisible();
  expect((await fetchServerData(otherLearner)).reviewLogs).toEqual([]);
});
