// Saves the transitions of a review session.
import {getLocalDate} from '../domain/dates';
import {
  appendCards,
  applyExclusion,
  applyGrade,
  createReviewSession,
  skipCard,
} from '../domain/reviewSession';
import {updateCardPreference} from './cardPreferences';
import {recordGrade, undoGrade} from './reviews';
import {getSettings} from './settings';
import {listStudyItems} from './studyItems';
import {
  buildBacklogRound,
  buildStudyQueue,
  hasBacklog,
  listNewCardIds,
} from './studyQueue';

/** Pairs `session` with its current study item, which is undefined when the queue is empty. */
export const loadStep = async (database, session, now) => {
  if (session.queue.length === 0) {
    return {session};
  }
  const [item] = await listStudyItems(database, session.queue.slice(0, 1));
  if (!item) {
    // The word was deleted after the queue was built.
    return loadStep(database, skipCard(session), now);
  }
  const isPractice =
    getLocalDate(item.card.lastReviewedAt ?? 0) === getLocalDate(now);
  return {session, item, isPractice};
};

/** The session is one round if `deck` has a backlog, or if `isNextRound` continues an earlier one. */
export const startSession = async (database, {deck, isNextRound, now}) => {
  const options = {settings: await getSettings(database), deck, now};
  const isRound = isNextRound || (await hasBacklog(database, options));
  const buildQueue = isRound ? buildBacklogRound : buildStudyQueue;
  return {
    ...createReviewSession(await buildQueue(database, options)),
    deck,
    isRound,
  };
};

export const saveGrade = async (database, session, {grade, now}) => {
  const log = await recordGrade(database, {
    cardId: session.queue[0],
    grade,
    now,
  });
  return applyGrade(session, grade, log);
};

/** A known card does not use the daily goal, so the next new card joins the session. */
export const saveExclusion = async (database, session, {flag, now}) => {
  await updateCardPreference(database, session.queue[0], {[flag]: true});
  const nextSession = applyExclusion(session, flag);
  if (flag !== 'known') {
    return nextSession;
  }
  const newCardIds = await listNewCardIds(database, {
    settings: await getSettings(database),
    deck: session.deck,
    now,
  });
  return appendCards(
    nextSession,
    newCardIds.filter(cardId => !session.queue.includes(cardId)).slice(0, 1),
  );
};

export const revertLastStep = async (database, {undoStep}) => {
  const {log, exclusion, session} = undoStep;
  if (log) {
    await undoGrade(database, log);
  }
  if (exclusion) {
    await updateCardPreference(database, exclusion.cardId, {
      [exclusion.flag]: false,
    });
  }
  return session;
};
