import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestApiClient, rejectAsOffline} from '../../../test/apiClient';
import {flushUpdates, pressButton, renderApp} from '../../../test/renderApp';

const POST = {
  id: 'post-id',
  userId: 'friend-id',
  username: 'friend',
  text: 'Сайн уу',
  createdAt: '2026-03-02T00:00:00Z',
  likes: 3,
  isLiked: false,
};
const FEED_HANDLERS = {'GET /posts': () => ({posts: [POST], nextCursor: null})};

const openFeed = async handlers => {
  const app = await renderApp({
    services: {apiClient: createTestApiClient({...FEED_HANDLERS, ...handlers})},
  });
  fireEvent.press(await screen.findByRole('tab', {name: /Найзууд$/}));
  fireEvent.press(await screen.findByText('Нийтлэл'));
  await screen.findByText(POST.text);
  return app;
};

beforeEach(() => {
  globalThis.WebSocket = jest.fn(() => ({close: jest.fn()}));
});

test('a page that failed is not requested again until the retry', async () => {
  const pendingRequests = [];
  await openFeed({
    'GET /posts': ({params}) =>
      params.cursor
        ? new Promise(resolve => pendingRequests.push(resolve))
        : {posts: [POST], nextCursor: 1},
  });
  await flushUpdates();
  await act(async () => pendingRequests[0](rejectAsOffline()));
  await flushUpdates();
  expect(pendingRequests).toHaveLength(1);
  await pressButton('Дахин оролдох');
  await flushUpdates();
  expect(pendingRequests).toHaveLength(2);
});

test('a like is shown before the server responds', async () => {
  await openFeed({'PUT /posts/post-id/like': () => new Promise(() => {})});
  await pressButton('Таалагдлаа, 3');
  expect(
    await screen.findByLabelText('Таалагдсаныг цуцлах, 4'),
  ).toBeOnTheScreen();
});

test('a double tap opens one share sheet', async () => {
  const {services} = await openFeed();
  await pressButton('Хуваалцах', {pressCount: 2});
  await flushUpdates();
  expect(services.sharing.shareView).toHaveBeenCalledTimes(1);
});

describe('after a post gets no response', () => {
  const createPost = jest.fn(rejectAsOffline);
  const countPostIds = () =>
    new Set(createPost.mock.calls.map(([post]) => post.id)).size;
  const typeText = async text => {
    const field = await screen.findByLabelText('Нийтлэлийн бичвэр');
    await act(async () => fireEvent.changeText(field, text));
  };
  const publishPost = async () => {
    await pressButton('Нийтлэх');
    await flushUpdates();
  };

  beforeEach(async () => {
    await openFeed({'POST /posts': createPost});
    await pressButton('Нийтлэл бичих');
    await typeText('Шинэ үг');
    await publishPost();
  });

  test('the reopened draft is sent under the same id', async () => {
    await pressButton('Буцах');
    await flushUpdates();
    await pressButton('Нийтлэл бичих');
    await publishPost();
    expect(createPost).toHaveBeenCalledTimes(2);
    expect(countPostIds()).toBe(1);
  });

  test('an edited draft is sent under a new id', async () => {
    await typeText('Өөр үг');
    await publishPost();
    expect(countPostIds()).toBe(2);
  });
});
