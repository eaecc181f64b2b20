import {reversePath} from '../src/domain/strokeGeometry';
import {expect, getLabel, getText, pressButton, test} from './support/app';
import {fetchServerData} from './support/devices';
import {drawStroke, drawStrokes, startWriting} from './support/writing';

test('a character written offline from memory earns XP and syncs with no score', async ({
  page,
  context,
}) => {
  const {learner, characters} = await startWriting(page, '人');
  const [{strokes}] = characters;
  await pressButton(page, 'Цээжээр');
  await expect(page.getByTestId('outline-stroke')).toHaveCount(0);
  await context.setOffline(true);

  await drawStroke(page, reversePath(strokes[0].median));
  await expect(getText(page, /^Эсрэг чиглэлд зурлаа/)).toBeVisible();
  await drawStrokes(page, strokes);
  await expect(
    getText(page, 'Сүлжээ байхгүй тул дуудлагыг алгаслаа.'),
  ).toBeVisible();
  await pressButton(page, 'Хаах');
  await expect(getLabel(page, '+3 XP')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await fetchServerData(learner)).writingAttempts)
    .toMatchObject([{char: '人', strokeErrors: 1, pronunciationScore: null}]);
});

test('a denied microphone skips pronunciation with a note for the rest of the session', async ({
  page,
}) => {
  const {characters} = await startWriting(page, '个人');
  const note = getText(page, 'Микрофоны зөвшөөрөлгүй тул дуудлагыг алгаслаа.');
  await drawStrokes(page, characters[0].strokes);
  await pressButton(page, 'Дуудлага шалгах');
  await expect(note).toBeVisible();

  await pressButton(page, 'Дараах');
  await drawStrokes(page, characters[1].strokes);
  await expect(note).toBeVisible();
});
