import {screen} from '@testing-library/react-native';
import {createTestDatabase} from '../../../test/database';
import {pressButton, renderApp} from '../../../test/renderApp';
import {updateSettings} from '../../db/settings';
import {addDays, getLocalDate} from '../../domain/dates';

test('removing the exam returns to the previous screen', async () => {
  const database = await createTestDatabase();
  await updateSettings(database, {
    zhExam: {date: addDays(getLocalDate(Date.now()), 30), level: 1},
  });
  await renderApp({database});
  await pressButton(/^Миний ахиц/);
  await pressButton(/HSK 1 шалгалт/);
  await pressButton('Шалгалтаа өөрчлөх');
  await pressButton('Шалгалтыг хасах');
  await pressButton('Хасах');

  expect(
    await screen.findByText('Өдрөө оруулаад амжих эсэхээ хараарай'),
  ).toBeOnTheScreen();
});
