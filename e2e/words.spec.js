import {readFile} from 'node:fs/promises';
import {parseWordList} from '../src/domain/wordImport';
import {
  expect,
  getButton,
  getLabel,
  getText,
  openApp,
  openTab,
  pressButton,
  test,
} from './support/app';
import {createLearner, fetchServerData} from './support/devices';

test('a Chinese word fetches its clips and plays each to its end, with tone sandhi', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const {play} = window.HTMLMediaElement.prototype;
    window.playedClipUrls = new Set();
    window.HTMLMediaElement.prototype.play = function recordPlayback() {
      // The app releases the last player before its 'ended' event.
      this.addEventListener(
        'timeupdate',
        () => this.ended && window.playedClipUrls.add(this.currentSrc),
        {capture: true},
      );
      return play.call(this);
    };
  });
  await openApp(page, await createLearner());
  await openTab(page, 'Толь');
  await getLabel(page, 'Үг хайх').fill('shuiguo');
  await pressButton(page, /^水果/);
  const responsePromise = page.waitForResponse(/\/shui2\./);
  await pressButton(page, 'Дуудлага сонсох');

  expect((await responsePromise).ok()).toBe(true);
  await expect
    .poll(() => page.evaluate(() => [...window.playedClipUrls]))
    .toEqual([
      expect.stringContaining('/shui2.'),
      expect.stringContaining('/guo3.'),
    ]);
});

test('autofill reads the dictionary offline, and asks the server for other words', async ({
  page,
  context,
}) => {
  await openApp(page, await createLearner());
  await openTab(page, 'Багц');
  await pressButton(page, 'Үг нэмэх');
  await context.setOffline(true);
  await getLabel(page, 'Үг (ханзаар)').fill('苹果');
  await pressButton(page, 'Автоматаар бөглөх');
  await expect(getLabel(page, 'Монгол утга')).toHaveValue('алим');
  await expect(getLabel(page, 'Жишээ 1')).toHaveValue(/苹果/);
  await expect(getButton(page, 'Хадгалах')).toBeEnabled();

  await getLabel(page, 'Үг (ханзаар)').fill('蒙古包');
  await getLabel(page, 'Монгол утга').fill('гэр');
  await pressButton(page, 'Автоматаар бөглөх');
  await expect(getText(page, 'Сүлжээ байхгүй')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Дахин оролдох');
  await expect(getLabel(page, 'Галиг (пиньинь)')).toHaveValue('měnggǔbāo');
  await expect(getLabel(page, 'Монгол утга')).toHaveValue('гэр');
  await expect(getLabel(page, 'Жишээ 1')).toBeHidden();
  await expect(getButton(page, 'Хадгалах')).toBeEnabled();
});

test('a file is imported as a group, synced and exported again', async ({
  page,
}) => {
  const learner = await createLearner();
  await openApp(page, learner);
  await openTab(page, 'Багц');
  await pressButton(page, 'Жагсаалт оруулах');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Файл сонгох/);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'Хичээл 1.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('蒙古包;гэр\n苹果\n123;тоо'),
  });
  await pressButton(page, '2 үг оруулах');
  await pressButton(page, 'Үүсгэх');
  await expect(page.getByRole('heading', {name: 'Хичээл 1'})).toBeVisible();
  await expect
    .poll(async () => (await fetchServerData(learner)).words)
    .toMatchObject([{headword: '蒙古包'}]);

  await pressButton(page, 'Бүлгийн үйлдлүүд');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'CSV файл болгож авах');
  const download = await downloadPromise;
  expect(
    parseWordList(await readFile(await download.path(), 'utf8')).words,
  ).toMatchObject([
    {headword: '蒙古包', meaningMn: 'гэр'},
    {headword: '苹果', meaningMn: 'алим'},
  ]);
});
