export const crashReporterFake = {
  recordError: error => console.warn('Crash report:', error),
  setUserId: userId => console.debug('Crash report user id:', userId),
};
