import {expect, getText, pressButton, test} from '../support/app';
import {createLearner} from '../support/devices';
import {openGame, openHub, quitGame, saveResults} from '../support/games';

test('the fourth game of a free learner’s day opens the Paywall, also offline', async ({
  page,
  context,
}) => {
  const learner = await createLearner({settings: {targets: ['en']}});
  await saveResults(learner, [{game: 'match'}, {game: 'memory'}]);
  await openHub(page, learner);
  await context.setOffline(true);

  // A game that is closed before its first answer does not count.
  await openGame(page, 'Ой тогтоолт');
  await pressButton(page, 'Хаах');
  await expect(getText(page, 'Өнөөдөр 1 эрх')).toBeVisible();

  await openGame(page, 'Ой тогтоолт');
  await pressButton(page, 'Хаалттай карт 1');
  await pressButton(page, 'Хаалттай карт 2');
  await quitGame(page);

  const paywallHeading = page.getByRole('heading', {name: 'Тоть Премиум'});
  await pressButton(page, 'Дахин тоглох');
  await expect(paywallHeading).toBeVisible();
  await pressButton(page, 'Буцах');
  await pressButton(page, 'Дуусгах');
  await expect(getText(page, 'Эрх дууссан')).toBeVisible();

  await pressButton(page, /Хос тааруулах/);
  await expect(paywallHeading).toBeVisible();
});
