import {ApiError, OFFLINE_ERROR_CODE} from '../../src/services/api/client';
import {syncDatabase} from '../../src/sync/syncDatabase';

const INJECTED_ERROR = new ApiError(
  OFFLINE_ERROR_CODE,
  'injected network fault',
);

const FAULTS = {
  none: sendRequest => sendRequest(),
  lostRequest: () => Promise.reject(INJECTED_ERROR),
  lostReply: sendRequest =>
    sendRequest().then(() => Promise.reject(INJECTED_ERROR)),
  repeatedRequest: sendRequest => sendRequest().then(sendRequest),
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Syncs until it completes or fails. Request n suffers `faultNames[n]`. */
export const syncWithFaults = async (device, faultNames, options) => {
  const remainingFaults = [...faultNames];
  const apiClient = {
    post: (...request) =>
      FAULTS[remainingFaults.shift() ?? 'none'](() =>
        device.apiClient.post(...request),
      ),
  };
  try {
    await syncDatabase({...device, apiClient}, options);
  } catch (error) {
    if (error !== INJECTED_ERROR) {
      throw error;
    }
  }
};
