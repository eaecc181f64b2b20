import {recomputeStaleData, storePulledPage} from '../db/pulledChanges';
import {
  countPendingRecords,
  readPendingBatch,
  requeueAllRecords,
  requeueRecords,
} from '../db/syncQueue';
import {syncChanges} from '../services/api/sync';
import {loadQueueState, saveQueueState} from './queueState';

// The server's limit for a batch and for a page.
const MAX_BATCH_SIZE = 2000;
// After a faster exchange, twice as many records still fit within the request timeout.
const FAST_EXCHANGE_MS = 2500;

/** Sends one batch, stores one page, and returns the response with the next queue state. */
const exchangeBatch = async (
  {database, storage, apiClient, signal},
  {state, batch, pageSize},
) => {
  const response = await syncChanges(
    apiClient,
    {
      cursor: state.cursor,
      revision: state.revision,
      pageSize,
      changes: batch.changes,
    },
    signal,
  );
  await storePulledPage(
    database,
    response.changes,
    response.serverTime - Date.now(),
  );

  const listRejections = code =>
    response.rejected.filter(rejection => rejection.code === code);
  const futureRecords = listRejections('future_timestamp');
  if (futureRecords.length > 0) {
    await requeueRecords(database, futureRecords, response.serverTime);
  }
  const isPullComplete = response.cursor === response.lastSequence;
  if (isPullComplete) {
    await recomputeStaleData(database);
  }
  // Saved last: a crash before this line only repeats the request.
  const nextState = {
    ...state,
    acknowledgedSequence: batch.lastSequence,
    cursor: response.cursor,
    revision: response.revision,
    rejected: [...state.rejected, ...listRejections('invalid_record')],
    hasCompletedPull: state.hasCompletedPull || isPullComplete,
  };
  await saveQueueState(storage, nextState);
  return {response, nextState, isPullComplete};
};

const exchangeAllBatches = async (
  connection,
  {batchSize: initialBatchSize = MAX_BATCH_SIZE, onResponse} = {},
) => {
  const {database, storage} = connection;
  let state = await loadQueueState(connection);
  if (state.rejected.length > 0) {
    await requeueRecords(database, state.rejected);
    state = {...state, rejected: []};
    await saveQueueState(storage, state);
  }
  let batchSize = initialBatchSize;
  const readNextBatch = () =>
    readPendingBatch(database, state.acknowledgedSequence, batchSize);
  let batch = await readNextBatch();
  let isComplete = false;
  while (!isComplete) {
    const startTime = performance.now();
    const {response, nextState, isPullComplete} = await exchangeBatch(
      connection,
      {state, batch, pageSize: batchSize},
    );
    if (performance.now() - startTime < FAST_EXCHANGE_MS) {
      batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE);
    }
    onResponse?.(response);
    state = nextState;
    batch = await readNextBatch();
    isComplete =
      isPullComplete && batch.lastSequence === state.acknowledgedSequence;
  }
};

/**
 * Pushes and pulls until neither side has more. `connection` is `{database, storage, apiClient,
 * signal}`; abort `signal` at sign-out, so that no batch is sent with the next account's token.
 */
export const syncDatabase = async (connection, options) => {
  try {
    await exchangeAllBatches(connection, options);
  } catch (error) {
    if (error.code !== 'cursor_ahead') {
      throw error;
    }
    // The server was restored from a backup: send everything again and pull from the start.
    const {database, storage} = connection;
    await requeueAllRecords(database);
    await saveQueueState(storage, {
      ...(await loadQueueState(connection)),
      cursor: 0,
      revision: null,
    });
    await exchangeAllBatches(connection, options);
  }
};

export const getQueueStatus = async connection => {
  const {acknowledgedSequence, rejected, hasCompletedPull} =
    await loadQueueState(connection);
  const pendingCount = await countPendingRecords(
    connection.database,
    acknowledgedSequence,
  );
  return {pendingChangeCount: pendingCount + rejected.length, hasCompletedPull};
};
