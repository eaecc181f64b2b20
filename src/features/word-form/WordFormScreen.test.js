import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestDatabase} from '../../../test/database';
import {pressButton, renderApp} from '../../../test/renderApp';
import {listDeckItems} from '../../db/decks';
import {createGroup} from '../../db/groups';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

const openWordForm = async database => {
  const app = await renderApp({database});
  fireEvent.press(await screen.findByRole('tab', {name: /Багц$/}));
  await pressButton('Үг нэмэх');
  return app;
};

const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

test('a word is saved to the group that was selected in the picker', async () => {
  const database = await createTestDatabase();
  const groupId = await createGroup(database, {name: 'Хоол', lang: 'zh'});
  await openWordForm(database);
  await fillField('Үг (ханзаар)', '奶茶');
  await fillField('Монгол утга', 'сүүтэй цай');
  await pressButton(/Сонгоогүй/);
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Хоол'}));
  await pressButton('Болсон');
  await pressButton('Хадгалах');
  await screen.findByText('«奶茶» хадгалагдлаа');

  expect(await listDeckItems(database, {deck: {groupId}})).toMatchObject([
    {headword: '奶茶'},
  ]);
});

test('autofill ignores a response for a headword that has since changed', async () => {
  const {services} = await openWordForm();
  let resolveRequest;
  services.apiClient.get.mockImplementation(
    () =>
      new Promise(resolve => {
        resolveRequest = resolve;
      }),
  );
  await fillField('Үг (ханзаар)', '蒙古包');
  await pressButton('Автоматаар бөглөх');
  await waitFor(() => expect(resolveRequest).toBeDefined());
  await fillField('Үг (ханзаар)', '马头琴');
  await act(async () => resolveRequest({reading: 'měnggǔbāo'}));
  await screen.findByRole('button', {name: 'Автоматаар бөглөх', busy: false});

  expect(screen.getByLabelText('Галиг (пиньинь)')).toHaveDisplayValue('');
});
