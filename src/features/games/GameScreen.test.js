import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {pressButton, renderApp} from '../../../test/renderApp';

const startToneGame = async () => {
  const app = await renderApp();
  await pressButton('Тоглоом');
  await pressButton(/Хөг таних/);
  await screen.findByText('0 / 10');
  return app;
};

test('the game pauses when the app goes to the background', async () => {
  await startToneGame();
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('background');
    }
  });
  expect(screen.getByText('Түр зогслоо')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: '1-р хөг'})).toBeNull();
});

test('a result that failed to save can be saved from the result screen', async () => {
  const {database} = await startToneGame();
  await database.execAsync('PRAGMA query_only = ON');
  await pressButton('1-р хөг');
  await pressButton('Хаах');
  await pressButton('Тоглоомыг дуусгах');
  await screen.findByText('Үр дүнг хадгалж чадсангүй.');
  await database.execAsync('PRAGMA query_only = OFF');
  await pressButton('Дахин хадгалах');
  expect(await screen.findByText('1 өдөр дараалан')).toBeOnTheScreen();
});
