import {timeoutManager} from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30000});

// The automatic cleanup yields to timers before it unmounts, so their updates fall outside act().
afterEach(cleanupAsync);

// react-query's five-minute garbage collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});
