import {updateCardPreference} from '../../src/db/cardPreferences';
import {findEntriesByForms} from '../../src/db/dictionary';
import {getMeaningLabel} from '../../src/domain/games/glosses';
import {QUESTION_COUNT} from '../../src/domain/levelCheck';
import {listLevelEntryIds} from '../../test/database';
import {expect, getText, pressButton} from './app';

/** Grades the first `cardCount` cards of HSK 1, syncs, and returns their ids. */
export const seedGrades = async (learner, cardCount, options) => {
  const cardIds = (await listLevelEntryIds(learner.database, 'hskV3', 1)).slice(
    0,
    cardCount,
  );
  for (const cardId of cardIds) {
    await learner.gradeCard(cardId, options);
  }
  await learner.syncDatabase();
  return cardIds;
};

export const markLevelKnown = async (learner, level) => {
  const {database} = learner;
  for (const cardId of await listLevelEntryIds(database, 'hskV3', level)) {
    await updateCardPreference(database, cardId, {known: true});
  }
  await learner.syncDatabase();
};

/** Answers a Chinese level check as a learner who knows exactly the words below `level`. */
export const answerLevelCheck = async (page, database, level) => {
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    await expect(getText(page, `${index} / ${QUESTION_COUNT}`)).toBeVisible();
    const headword = await page.getByTestId('question-headword').textContent();
    const labels = await page.getByTestId('question-option').allTextContents();
    const entriesByForm = await findEntriesByForms(database, {
      lang: 'zh',
      forms: [headword],
    });
    const knownLabel = entriesByForm
      .get(headword)
      .filter(entry => entry.levels.hskV3 < level)
      .map(getMeaningLabel)
      .find(label => labels.includes(label));
    await pressButton(page, knownLabel ?? 'Энэ үгийг мэдэхгүй');
  }
};
