import {AppState} from 'react-native';
import {startLiveConnection} from './liveConnection';

const LIVE_URL = 'wss://toti.example/live';

let sockets;
let onTopic;
let stopConnection;

const setAppState = state => {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
};

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn(url => {
    sockets.push({url, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  });
  AppState.currentState = 'active';
  onTopic = jest.fn();
  stopConnection = startLiveConnection({
    url: LIVE_URL,
    getToken: () => 'token',
    onTopic,
  });
});

afterEach(() => {
  stopConnection();
  jest.useRealTimers();
});

test('sends the token as a message, not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe(LIVE_URL);
  expect(sockets[0].send).toHaveBeenCalledWith('token');
});

test('reports each topic of a message', () => {
  sockets[0].onmessage({data: '{"topics":["feed","league"]}'});
  expect(onTopic.mock.calls).toEqual([['feed'], ['league']]);
});

test('reconnects with a growing delay', () => {
  sockets[0].onclose();
  jest.advanceTimersByTime(2000);
  sockets[1].onclose();
  jest.advanceTimersByTime(2000);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(2000);
  expect(sockets).toHaveLength(3);
});

test('closes in the background and reopens in the foreground', () => {
  setAppState('background');
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
  setAppState('active');
  expect(sockets).toHaveLength(2);
});

test('stopping cancels a pending reconnection', () => {
  sockets[0].onclose();
  stopConnection();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
