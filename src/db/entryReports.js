import {v4 as createUuid} from 'uuid';
import {writeRecords} from './records';
import {runTransaction} from './transactions';

export const ENTRY_REPORT_REASONS = [
  'meaning',
  'reading',
  'example',
  'audio',
  'other',
];
export const MAX_REPORT_COMMENT_LENGTH = 500;

/** Queues a report of a mistake in a dictionary entry. Rejects one that the server would refuse. */
export const saveEntryReport = async (
  database,
  {entryId, reason, comment = '', now = Date.now()},
) => {
  const trimmedComment = comment.trim();
  if (!ENTRY_REPORT_REASONS.includes(reason)) {
    throw new RangeError(
      `reason must be one of ${ENTRY_REPORT_REASONS.join(', ')}; got ${reason}`,
    );
  }
  if (trimmedComment.length > MAX_REPORT_COMMENT_LENGTH) {
    throw new RangeError(
      `comment must have at most ${MAX_REPORT_COMMENT_LENGTH} characters; got ${trimmedComment.length}`,
    );
  }
  const report = {
    id: createUuid(),
    entryId,
    reason,
    comment: trimmedComment,
    createdAt: now,
  };
  await runTransaction(database, () =>
    writeRecords(database, 'entryReports', [report]),
  );
};
