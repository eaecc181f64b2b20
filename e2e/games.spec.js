import {getMeaningLabel} from '../src/domain/games/glosses';
import {
  expect,
  getButton,
  getLabel,
  getText,
  pressButton,
  test,
} from './support/app';
import {createLearner, fetchServerData} from './support/devices';
import {
  answerFalling,
  getTiles,
  listPairs,
  listSentenceWords,
  listTileLabels,
  openGame,
  openHub,
  pressTiles,
  saveResults,
  selectWords,
  studyWords,
} from './support/games';

/** Lists the English headwords with the longest labels, label words and spellings: two of each. */
const listLongestHeadwords = async ({database}) => {
  const entries = await database.getAllAsync(
    "SELECT headword, meaningMn FROM dictionary.entries WHERE lang = 'en'",
  );
  const lengths = entries.map(entry => {
    const label = getMeaningLabel(entry);
    return {
      headword: entry.headword,
      headwordLength: entry.headword.length,
      labelLength: label.length,
      wordLength: Math.max(...label.split(' ').map(word => word.length)),
    };
  });
  return ['headwordLength', 'labelLength', 'wordLength'].flatMap(field =>
    lengths
      .sort((first, second) => second[field] - first[field])
      .splice(0, 2)
      .map(({headword}) => headword),
  );
};

/** Lists the visible tile labels that cross their tile's edge, wrap again or are under 11 points. */
const listUnfittedLabels = page =>
  getTiles(page).evaluateAll(tiles =>
    tiles
      .map(tile => tile.querySelector('[dir=auto]'))
      .filter(label => {
        const {fontSize, lineHeight} = getComputedStyle(label);
        const lineCount = label.textContent.split('\n').length;
        return (
          label.scrollWidth > label.parentElement.clientWidth ||
          label.offsetHeight > label.parentElement.clientHeight ||
          Math.round(label.offsetHeight / parseFloat(lineHeight)) > lineCount ||
          parseFloat(fontSize) < 11
        );
      })
      .map(label => label.textContent),
  );

const openHubWithLongestWords = async page => {
  const learner = await createLearner({settings: {targets: ['en']}});
  await studyWords(learner, await listLongestHeadwords(learner));
  await page.setViewportSize({width: 320, height: 568});
  await openHub(page, learner);
  return learner;
};

test('Pair matching fits the longest labels, syncs its result and opens a missed word', async ({
  page,
}) => {
  const learner = await openHubWithLongestWords(page);
  await openGame(page, 'Хос тааруулах');
  const pairs = await listPairs(learner, await listTileLabels(page, 12));
  expect(await listUnfittedLabels(page)).toEqual([]);
  const [[missedHeadword], [, otherMeaning]] = pairs;
  await pressTiles(page, [missedHeadword, otherMeaning, ...pairs.flat()]);

  await expect(getLabel(page, '+6 XP')).toBeVisible();
  await expect(getText(page, '1 өдөр дараалан')).toBeVisible();
  await expect
    .poll(async () => (await fetchServerData(learner)).gameResults)
    .toMatchObject([{game: 'match', lang: 'en', correct: 6, total: 7, xp: 6}]);
  await pressButton(page, new RegExp(`^${missedHeadword}`));
  await expect(getButton(page, 'Дуудлага сонсох')).toBeVisible();
});

test('Memory fits the longest labels, and its result is shared as a picture', async ({
  page,
}) => {
  const learner = await openHubWithLongestWords(page);
  await openGame(page, 'Ой тогтоолт');
  const labels = [];
  for (let index = 0; index < 12; index += 1) {
    await pressButton(page, `Хаалттай карт ${index + 1}`);
    const tile = getTiles(page).nth(index);
    await expect(tile).not.toHaveAccessibleName(/^Хаалттай карт/);
    labels.push(await tile.getAttribute('aria-label'));
    expect(await listUnfittedLabels(page)).toEqual([]);
  }
  for (const pair of await listPairs(learner, labels)) {
    const indexes = pair.map(label => labels.indexOf(label));
    const wasMatched =
      Math.floor(indexes[0] / 2) === Math.floor(indexes[1] / 2);
    if (!wasMatched) {
      await pressTiles(
        page,
        indexes.map(index => `Хаалттай карт ${index + 1}`),
      );
    }
  }

  await expect(getLabel(page, '+6 XP')).toBeVisible();
  await pressButton(page, 'Хуваалцах');
  const download = page.waitForEvent('download');
  await pressButton(page, /Зургаар хуваалцах/);
  expect((await download).suggestedFilename()).toBe('toti.png');
});

test('Falling words resumes after a pause, and ends after two misses and a timeout', async ({
  page,
}) => {
  const learner = await openHubWithLongestWords(page);
  await openGame(page, 'Унаж буй үгс');
  for (const isCorrect of [true, true, false, false]) {
    const headword = await answerFalling(page, learner, isCorrect);
    expect(await listUnfittedLabels(page)).toEqual([]);
    await expect(page.getByRole('heading')).not.toHaveText(headword);
  }
  await pressButton(page, 'Түр зогсоох');
  await pressButton(page, 'Үргэлжлүүлэх');
  await expect(getLabel(page, '1 амь үлдсэн')).toBeVisible();

  await expect(getLabel(page, '2/5 зөв')).toBeVisible();
});

test('Tone recognition compares the tones of each miss, and premium plays past the limit', async ({
  page,
}) => {
  const learner = await createLearner({isPremium: true});
  await saveResults(learner, [{}, {}, {}]);
  await openHub(page, learner);
  await openGame(page, 'Хөг таних');
  let correctCount = 0;
  for (let index = 0; index < 10; index += 1) {
    await pressButton(page, '4-р хөг');
    await expect(getButton(page, 'Дараах')).toBeVisible();
    const isCorrect = await getText(page, 'Зөв!').isVisible();
    await expect(getButton(page, /^(Таны|Зөв) хариулт/)).toHaveCount(
      isCorrect ? 0 : 2,
    );
    correctCount += Number(isCorrect);
    await pressButton(page, 'Дараах');
  }

  await expect(getLabel(page, `${correctCount}/10 зөв`)).toBeVisible();
  await pressButton(page, 'Дахин тоглох');
  await expect(getText(page, '0 / 10')).toBeVisible();
});

test('Sentence building is played to its result offline', async ({
  page,
  context,
}) => {
  const learner = await createLearner();
  await openHub(page, learner);
  await context.setOffline(true);
  await openGame(page, 'Өгүүлбэр бүтээх');
  for (let index = 0; index < 10; index += 1) {
    await expect(getButton(page, 'Шалгах')).toBeDisabled();
    await selectWords(page, await listSentenceWords(page, learner));
    await pressButton(page, 'Шалгах');
    await pressButton(page, 'Дараах');
  }

  await expect(getLabel(page, '10/10 зөв')).toBeVisible();
});
