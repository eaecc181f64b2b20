import {
  denyNotifications,
  expect,
  getButton,
  getLabel,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support/app';
import {createLearner} from '../support/devices';
import {
  captureScreen,
  captureScrolledToText,
  captureWithText,
} from '../support/screenshots';

const SHEET_ROWS = {
  targets: /Сурах хэл/,
  level: /Хятад хэлний түвшин/,
  syllabus: /HSK хөтөлбөр/,
  goal: /Өдрийн зорилго/,
  reminder: /Сануулах цаг/,
  theme: /Дэлгэцийн горим/,
};

test('social sign-in and terms', async ({page, context}) => {
  await page.goto('/');
  await expect(getButton(page, /^Google/)).toBeVisible();
  await getLabel(page, 'И-мэйл хаяг').fill('nomin@');
  await pressButton(page, 'Код авах');
  await captureScreen(page, 'account/welcome-invalid-email');
  await getLabel(page, 'И-мэйл хаяг').fill('nomin@example.com');
  await context.setOffline(true);
  await pressButton(page, /^Google/);
  await captureScreen(page, 'account/welcome-offline');
  await page.getByRole('link', {name: 'Үйлчилгээний нөхцөл'}).click();
  await captureScreen(page, 'account/terms');
  await pressButton(page, 'Буцах');
  await page.getByRole('link', {name: 'Нууцлал'}).click();
  await captureScreen(page, 'account/privacy');
});

test('Profile', async ({page, context}) => {
  const learner = await createLearner({
    settings: {targets: ['zh', 'en']},
    isPremium: true,
  });
  for (const daysAgo of [3, 2, 1]) {
    await learner.gradeCard(`zh0000${daysAgo}`, {daysAgo});
  }
  await learner.syncDatabase();
  await denyNotifications(page);
  await openApp(page, learner);
  await expect(getButton(page, 'Нээх')).toBeVisible();
  await captureScreen(page, 'account/home-banner');
  await openTab(page, 'Би');
  await captureScreen(page, 'account/profile');
  for (const [name, rowName] of Object.entries(SHEET_ROWS)) {
    await pressButton(page, rowName);
    await captureScreen(page, `account/sheet-${name}`);
    await pressButton(page, 'Хаах');
  }
  await captureScreen(page, 'account/profile-reminders');
  await pressButton(page, 'Эх сурвалж');
  await captureScreen(page, 'account/credits');
  await pressButton(page, 'Буцах');

  await context.setOffline(true);
  await page.getByRole('switch', {name: 'Өдөр бүр сануулах'}).click();
  await pressButton(page, 'Нэрээ солих');
  await getLabel(page, 'Хэрэглэгчийн нэр').fill('тоть');
  await captureScreen(page, 'account/username-invalid');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Гарах');
  await captureScreen(page, 'account/sign-out-unsynced');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Бүртгэл устгах');
  await pressButton(page, 'Бүрмөсөн устгах');
  await captureScreen(page, 'account/delete-offline');
  await pressButton(page, 'Болих');
  await pressButton(page, /Мэдээллээ татах/);
  await captureScreen(page, 'account/export-offline');
});

test('a free Profile and account deletion', async ({page}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Би');
  await captureScreen(page, 'account/profile-free');
  await pressButton(page, 'Хайлтын түүх арилгах');
  await captureScreen(page, 'account/clear-history');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Гарах');
  await captureScreen(page, 'account/sign-out');
  await pressButton(page, 'Болих');
  await captureScrolledToText(page, 'account/profile-end', 'Бүртгэл устгах');
  await pressButton(page, 'Бүртгэл устгах');
  await pressButton(page, 'Бүрмөсөн устгах');
  await captureWithText(page, 'account/deleted', /бүртгэл устгагдсан/);
});
