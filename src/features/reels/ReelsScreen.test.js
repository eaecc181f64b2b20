import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestApiClient, rejectAsOffline} from '../../../test/apiClient';
import {flushUpdates, pressButton, renderApp} from '../../../test/renderApp';

const REEL = {
  id: 'reel-id',
  lang: 'zh',
  tag: 'tip',
  title: 'Дөрвөн хөг',
  content: {body: 'Агуулга', videoUrl: null},
  likes: 3,
  isLiked: false,
};
const PAGE = {reels: [REEL], nextCursor: null, remainingCount: null};

const openReels = async handlers => {
  await renderApp({
    services: {
      apiClient: createTestApiClient({'GET /reels': () => PAGE, ...handlers}),
    },
  });
  await pressButton('Рийл');
  fireEvent(await screen.findByTestId('reel-feed'), 'layout', {
    nativeEvent: {layout: {height: 600}},
  });
  await screen.findByText(REEL.title);
};

test('a page that failed is not requested again until the retry', async () => {
  const pendingRequests = [];
  await openReels({
    'GET /reels': ({params}) =>
      params.cursor
        ? new Promise(resolve => pendingRequests.push(resolve))
        : {...PAGE, nextCursor: 'cursor'},
  });
  await flushUpdates();
  await act(async () => pendingRequests[0](rejectAsOffline()));
  await flushUpdates();
  expect(pendingRequests).toHaveLength(1);
  await pressButton('Дахин оролдох');
  await flushUpdates();
  expect(pendingRequests).toHaveLength(2);
});

test("a like takes the server's count", async () => {
  await openReels({
    'PUT /reels/reel-id/like': ({isLiked}) => ({isLiked, likes: 9}),
  });
  fireEvent.press(screen.getByLabelText('Таалагдлаа: 3'));
  expect(await screen.findByLabelText('Таалагдлаа: 9')).toBeChecked();
});
