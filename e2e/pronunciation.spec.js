import {API_URL} from './support/addresses';
import {expect, getText, pressButton, test} from './support/app';
import {fetchServerData} from './support/devices';
import {drawStrokes, MICROPHONE_OPTIONS, startWriting} from './support/writing';

test.use(MICROPHONE_OPTIONS);

test('a microphone recording survives a failed upload, scores 100, plays back and syncs', async ({
  page,
}) => {
  const {learner, characters} = await startWriting(page, '人');
  await drawStrokes(page, characters[0].strokes);
  await page.route(`${API_URL}/speech/score`, route => route.abort(), {
    times: 1,
  });
  await pressButton(page, 'Дуудлага шалгах');
  await pressButton(page, 'Дахин илгээх');
  await expect(getText(page, '100 оноо')).toBeVisible();

  const playbackRequest = page.waitForRequest(
    request => request.resourceType() === 'media',
  );
  await pressButton(page, 'Өөрийн дуудлагыг сонсох');
  expect((await playbackRequest).url()).toMatch(/^blob:/);

  await pressButton(page, 'Хаах');
  await expect
    .poll(async () => (await fetchServerData(learner)).writingAttempts)
    .toMatchObject([{char: '人', strokeErrors: 0, pronunciationScore: 100}]);
});
