import {screen} from '@testing-library/react-native';
import {getStudyItem} from '../../../test/records';
import {pressButton, renderApp} from '../../../test/renderApp';

const startReview = async () => {
  const app = await renderApp();
  await pressButton('Давтаж эхлэх');
  await screen.findByText('0 / 10');
  return app;
};

const gradeCurrentCard = async label => {
  await pressButton('Хариуг харах');
  await pressButton(label);
};

test('the meaning is hidden until the card is flipped', async () => {
  const {database} = await startReview();
  const [{meaningMn}] = (await getStudyItem(database, 'zh00001')).senses;
  expect(screen.queryByText(meaningMn)).toBeNull();
  await pressButton('Хариуг харах');
  expect(screen.getByText(meaningMn)).toBeOnTheScreen();
});

test('a double tap grades one card', async () => {
  const {database} = await startReview();
  await pressButton('Хариуг харах');
  await pressButton(/^Сайн/, {pressCount: 2});
  await screen.findByText('1 / 10');
  expect(await database.getAllAsync('SELECT id FROM reviewLogs')).toHaveLength(
    1,
  );
});

test('undo brings the graded card back as new', async () => {
  const {database} = await startReview();
  await gradeCurrentCard(/^Сайн/);
  await screen.findByText('1 / 10');
  await pressButton('Сүүлийн үйлдлийг буцаах');
  await screen.findByText('0 / 10');
  expect((await getStudyItem(database, 'zh00001')).card.state).toBe('new');
});

test('a failed save is shown and keeps the card', async () => {
  const {database} = await startReview();
  await database.execAsync('PRAGMA query_only = ON');
  await gradeCurrentCard(/^Сайн/);
  expect(await screen.findByText(/^Хадгалж чадсангүй/)).toBeOnTheScreen();
  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('a missing voice is explained', async () => {
  const {services} = await startReview();
  services.audio.playWord.mockRejectedValue({code: 'voice_missing_zh'});
  await pressButton('Хариуг харах');
  await pressButton('Дуудлага сонсох');
  expect(await screen.findByText(/хоолойг татаж аваарай/)).toBeOnTheScreen();
});

test("a free learner's card sends no request", async () => {
  const {services} = await startReview();
  services.apiClient.get.mockClear();
  await gradeCurrentCard(/^Сайн/);
  await screen.findByText('1 / 10');
  expect(services.apiClient.get).not.toHaveBeenCalled();
});
