import {AppState} from 'react-native';
import {addReconnectListener} from '../../services/retryTriggers';
import {calculateRetryDelayMs} from '../../sync/syncScheduler';

/** Keeps a socket open while the app is in the foreground, until the returned function is called. */
export const startLiveConnection = ({url, getToken, onTopic}) => {
  let socket = null;
  let retryTimer = null;
  let failureCount = 0;

  const closeSocket = () => {
    clearTimeout(retryTimer);
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      socket = null;
    }
  };

  const resetSocket = () => {
    closeSocket();
    if (AppState.currentState === 'background') {
      return;
    }
    socket = new WebSocket(url);
    // The token goes in a message because proxies and servers log URLs.
    socket.onopen = () => socket.send(getToken());
    socket.onmessage = ({data}) => {
      failureCount = 0;
      JSON.parse(data).topics.forEach(topic => onTopic(topic));
    };
    socket.onclose = () => {
      failureCount += 1;
      retryTimer = setTimeout(resetSocket, calculateRetryDelayMs(failureCount));
    };
  };

  const subscriptions = [
    AppState.addEventListener('change', resetSocket),
    // A socket of the previous network can stay open without receiving anything.
    addReconnectListener(resetSocket),
  ];
  resetSocket();

  return () => {
    subscriptions.forEach(subscription => subscription.remove());
    closeSocket();
  };
};
