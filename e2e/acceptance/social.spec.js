import {
  createPost,
  getLeague,
  listPosts,
  reportPost,
} from '../../src/services/api/social';
import {expect, getText, pressButton, test} from '../support/app';
import {
  addFriends,
  closeLeagueWeek,
  createLeagueGroup,
  createLearners,
  openSocialScreen,
} from '../support/social';

test('at the close of the week, the top 7 of 30 move up and the bottom 5 move down', async ({
  page,
}) => {
  const members = await createLeagueGroup(3);
  const learner = members[6];
  await openSocialScreen(page, learner, 'Лиг');
  await expect(getText(page, 'Алтан лиг')).toBeVisible();
  await expect(getText(page, /^Эхний 7 дэвшинэ · .+ үлдлээ$/)).toBeVisible();

  await closeLeagueWeek(learner);

  const leagues = await Promise.all(
    members.map(member => getLeague(member.apiClient)),
  );
  expect(leagues.map(league => league.tier)).toEqual([
    ...Array(7).fill(4),
    ...Array(18).fill(3),
    ...Array(5).fill(2),
  ]);
  await expect(getText(page, 'Маргад лигт дэвшлээ!')).toBeVisible();
  await pressButton(page, 'Үргэлжлүүлэх');
  await expect(getText(page, 'Маргад лиг')).toBeVisible();
  await expect
    .poll(() => getLeague(learner.apiClient))
    .toMatchObject({standings: [], unseenResult: null});
});

test("a post disappears from friends' feeds at its third report", async ({
  page,
}) => {
  const [author, ...friends] = await createLearners(5);
  await addFriends(author, friends);
  const {id: postId} = await createPost(author.apiClient, {text: 'Хямд зарна'});
  for (const friend of friends.slice(0, 2)) {
    await reportPost(friend.apiClient, {postId, reason: 'spam'});
  }
  await openSocialScreen(page, friends[2], 'Нийтлэл');
  await expect(getText(page, 'Хямд зарна')).toBeVisible();

  await pressButton(page, 'Нийтлэлийн үйлдлүүд');
  await pressButton(page, /^Гомдол гаргах/);
  await pressButton(page, /^Спам/);

  await expect(getText(page, 'Одоогоор нийтлэл алга')).toBeVisible();
  expect((await listPosts(friends[3].apiClient)).posts).toEqual([]);
});
