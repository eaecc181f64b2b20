import {findEntryId} from '../../test/database';
import {API_URL} from '../support/addresses';
import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {captureScreen, captureWithText} from '../support/screenshots';

test('explanation', async ({page}) => {
  const learner = await createLearner({isPremium: true});
  await learner.gradeCard(await findEntryId(learner.database, '苹果'), {
    daysAgo: 3,
  });
  await learner.syncDatabase();
  await openApp(page, learner);
  await pressButton(page, 'Давтаж эхлэх');
  await pressButton(page, 'Хариуг харах');
  await expect(getButton(page, 'Тайлбар авах')).toBeVisible();
  await captureScreen(page, 'explanation/button');

  const captureSheet = async (name, expectedText) => {
    await pressButton(page, 'Тайлбар авах');
    await captureWithText(page, `explanation/${name}`, expectedText);
    await pressButton(page.getByRole('dialog'), 'Хаах');
  };
  const interceptRequests = handler => page.route(`${API_URL}/ai/**`, handler);

  await captureSheet('ready', 'Цээжлэх арга');
  await interceptRequests(route => route.fulfill({json: {status: 'pending'}}));
  await captureSheet('pending', /^Тайлбар бичиж байна/);
  await interceptRequests(route => route.fulfill({json: {status: 'failed'}}));
  await captureSheet('failed', /^Тайлбар бичиж чадсангүй/);
  await interceptRequests(route => route.abort());
  await captureSheet('offline', 'Сүлжээ байхгүй');
  await interceptRequests(route =>
    route.fulfill({status: 403, json: {code: 'premium_required'}}),
  );
  await captureSheet('premium-required', 'Премиум эрх авах');

  await pressButton(page, 'Тайлбар авах');
  await pressButton(page, 'Премиум эрх авах');
  await expect(getText(page, 'Тоть Премиум')).toBeVisible();
});
