import {randomUUID} from 'node:crypto';
import {saveGameResult} from '../../src/db/gameResults';
import {MAX_GAME_XP} from '../../src/domain/xp';
import {
  acceptFriendRequest,
  sendFriendRequest,
} from '../../src/services/api/social';
import {openApp, openTab} from './app';
import {createLearner} from './devices';

/** Selects a tab within the social screen. The tab bar has its own "Найзууд" tab, after these. */
const openSocialTab = (page, name) =>
  page.getByRole('tab', {name}).first().click();

export const openSocialScreen = async (page, learner, tabName) => {
  await openApp(page, learner);
  await openTab(page, 'Найзууд');
  await page.getByRole('tab', {name: 'Лиг'}).waitFor();
  await openSocialTab(page, tabName);
};

export const createLearners = count =>
  Promise.all(Array.from({length: count}, () => createLearner()));

export const addFriends = async (learner, friends) => {
  for (const friend of friends) {
    await sendFriendRequest(learner.apiClient, friend.user.id);
    await acceptFriendRequest(friend.apiClient, learner.user.id);
  }
};

/** Saves and syncs games worth `totalXp`, and returns the id of the last one. */
export const syncGameXp = async (learner, totalXp) => {
  const now = Date.now();
  let id;
  for (let remainingXp = totalXp; remainingXp > 0; remainingXp -= MAX_GAME_XP) {
    const xp = Math.min(remainingXp, MAX_GAME_XP);
    id = randomUUID();
    const counts = {score: xp * 10, correct: xp, total: xp + 3, xp};
    await saveGameResult(
      learner.database,
      {id, game: 'falling', lang: 'zh', ...counts},
      now - remainingXp,
    );
  }
  await learner.syncDatabase();
  return id;
};

/** Creates a full league group that no other test can join. Returns its members by rank. */
export const createLeagueGroup = async tier => {
  const members = [];
  for (let index = 0; index < 30; index += 1) {
    members.push(await createLearner());
    await syncGameXp(members[index], 40 - index);
  }
  await members[0].apiClient.post('/dev/league/group', {
    tier,
    userIds: members.map(member => member.user.id),
  });
  return members;
};

export const closeLeagueWeek = member =>
  member.apiClient.post('/dev/league/close');
