import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createTestDatabase, findEntryId} from '../../../test/database';
import {pressButton, renderApp} from '../../../test/renderApp';
import {recordGrade} from '../../db/reviews';
import {GRADES} from '../../domain/scheduling';
import {ApiError} from '../../services/api/client';

const startWriting = async () => {
  const database = await createTestDatabase();
  await recordGrade(database, {
    cardId: await findEntryId(database, '一'),
    grade: GRADES.good,
    now: Date.now(),
  });
  const app = await renderApp({database});
  await pressButton('Ханз бичих');
  await screen.findByText('1 дэх зурлагыг зураарай');
  return app;
};

// The only stroke of 一, in the 710-point box of Jest's window.
const drawHorizontalStroke = () =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('drawing-gesture'), [
      {state: State.BEGAN, x: 110, y: 350},
      {state: State.ACTIVE, x: 350, y: 345},
      {state: State.END, x: 610, y: 345},
    ]),
  );

const listAttempts = database =>
  database.getAllAsync('SELECT char, pronunciationScore FROM writingAttempts');

test('silence asks for another recording and is not scored', async () => {
  const {database, services} = await startWriting();
  await drawHorizontalStroke();
  services.recorder.recordClip.mockResolvedValue({filePart: 'clip'});
  services.apiClient.post.mockRejectedValue(
    new ApiError('no_speech', 'clip has no voiced frames'),
  );
  await pressButton('Дуудлага шалгах');

  expect(await screen.findByText(/^Дуу тань сонсогдсонгүй/)).toBeOnTheScreen();
  expect(await listAttempts(database)).toEqual([
    {char: '一', pronunciationScore: null},
  ]);
});

test('a character whose save failed is saved without another tracing', async () => {
  const {database} = await startWriting();
  await database.execAsync('PRAGMA query_only = true');
  await drawHorizontalStroke();
  await screen.findByText('Дахин хадгалах');
  await database.execAsync('PRAGMA query_only = false');
  await pressButton('Дахин хадгалах');

  expect(await screen.findByText('+3 XP')).toBeOnTheScreen();
  expect(await listAttempts(database)).toHaveLength(1);
});
