import {
  blockUser,
  createPost,
  reportPost,
  sendFriendRequest,
  setPostLike,
} from '../../src/services/api/social';
import {findEntryId} from '../../test/database';
import {API_URL} from '../support/addresses';
import {getLabel, pressButton, test} from '../support/app';
import {createLearner, createUniqueName} from '../support/devices';
import {
  captureScreen,
  captureScrolledToText,
  captureWithText,
} from '../support/screenshots';
import {
  addFriends,
  closeLeagueWeek,
  createLeagueGroup,
  createLearners,
  openSocialScreen,
  syncGameXp,
} from '../support/social';

test('league', async ({page}) => {
  const members = await createLeagueGroup(3);
  await page.route(`${API_URL}/league`, () => {});
  await openSocialScreen(page, members[5], 'Лиг');
  await captureScreen(page, 'social/league-loading');
  await captureWithText(page, 'social/league-offline', 'Сүлжээ байхгүй');
  await page.unroute(`${API_URL}/league`);
  await pressButton(page, 'Дахин оролдох');
  await captureWithText(page, 'social/league', 'Дэвших бүс');
  await pressButton(page, /^26-р байр/);
  await captureScreen(page, 'social/league-profile');
  await pressButton(page, 'Хаах');
  await closeLeagueWeek(members[5]);
  await captureWithText(page, 'social/league-result', 'Маргад лигт дэвшлээ!');
  await pressButton(page, 'Үргэлжлүүлэх');
  await captureScreen(page, 'social/league-no-xp');
});

test('league results without a promotion', async ({page, secondPage}) => {
  const members = await createLeagueGroup(3);
  await openSocialScreen(page, members[15], 'Лиг');
  await openSocialScreen(secondPage, members[29], 'Лиг');
  await closeLeagueWeek(members[0]);
  await captureWithText(page, 'social/league-unchanged', /лигтээ үлдлээ$/);
  await captureWithText(secondPage, 'social/league-demoted', /буурлаа$/);
});

test('friends', async ({page}) => {
  const [learner, friend, sender, recipient, blocked] = await createLearners(5);
  const longNameFriend = await createLearner({
    username: `wwwwww_${createUniqueName()}`,
  });
  await openSocialScreen(page, learner, 'Найзууд');
  await captureWithText(
    page,
    'social/friends-empty',
    'Найзтайгаа хамт сураарай',
  );

  await addFriends(learner, [friend, longNameFriend]);
  await syncGameXp(longNameFriend, 58);
  await syncGameXp(learner, 31);
  await sendFriendRequest(learner.apiClient, recipient.user.id);
  await blockUser(learner.apiClient, blocked.user.id);
  await sendFriendRequest(sender.apiClient, learner.user.id);
  await captureWithText(page, 'social/friends', 'Ирсэн хүсэлт');
  await pressButton(page, /^1-р байр/);
  await captureScreen(page, 'social/friends-profile');
  await pressButton(page, 'Блоклох');
  await captureScreen(page, 'social/friends-block');
  await pressButton(page, 'Болих');
  await pressButton(page, /^1-р байр/);
  await pressButton(page, 'Найзаас хасах');
  await captureScreen(page, 'social/friends-unfriend');
  await pressButton(page, 'Болих');
  await pressButton(page, 'Блоклосон хүмүүс');
  await captureScreen(page, 'social/friends-blocked');
  await pressButton(page, 'Хаах');
  await getLabel(page, 'Найзаа нэрээр нь хайх').fill('toti');
  await captureWithText(page, 'social/friends-search', /^toti_/);
  await getLabel(page, 'Найзаа нэрээр нь хайх').fill('тоть');
  await captureWithText(page, 'social/friends-no-results', /олдсонгүй/);
});

test('feed and post form', async ({page, context}) => {
  const [learner, ...friends] = await createLearners(4);
  await addFriends(learner, friends);
  await syncGameXp(learner, 34);
  await openSocialScreen(page, learner, 'Нийтлэл');
  await captureWithText(page, 'social/feed-empty', 'Одоогоор нийтлэл алга');

  const hiddenPost = await createPost(learner.apiClient, {text: 'Ном зарна'});
  await createPost(friends[0].apiClient, {
    text: 'Миний оноог давж чадах уу?',
    attachedResultId: await syncGameXp(friends[0], 18),
  });
  const likedPost = await createPost(friends[1].apiClient, {
    text: 'Өнөөдөр анх удаа 图书馆 (túshūguǎn) хаана байдгийг хятадаар асуулаа.',
    attachedWordId: await findEntryId(learner.database, '图书馆'),
  });
  await setPostLike(learner.apiClient, {postId: likedPost.id, isLiked: true});
  for (const {apiClient} of friends) {
    await reportPost(apiClient, {postId: hiddenPost.id, reason: 'spam'});
  }
  await captureWithText(page, 'social/feed', /^Өнөөдөр анх/);
  await pressButton(
    page.getByRole('article').filter({hasText: '图书馆'}),
    'Нийтлэлийн үйлдлүүд',
  );
  await captureScreen(page, 'social/feed-actions');
  await pressButton(page, /^Гомдол гаргах/);
  await captureScreen(page, 'social/feed-report');
  await pressButton(page, 'Хаах');
  await captureScrolledToText(page, 'social/feed-hidden-post', /^Гомдол ирсэн/);
  await pressButton(
    page.getByRole('article').filter({hasText: 'Ном зарна'}),
    'Нийтлэлийн үйлдлүүд',
  );
  await pressButton(page, 'Устгах');
  await captureScreen(page, 'social/feed-delete');
  await pressButton(page, 'Болих');

  await pressButton(page, 'Нийтлэл бичих');
  await captureScreen(page, 'social/form-empty');
  await pressButton(page, 'Тоглоомын оноо хавсаргах');
  await captureScreen(page, 'social/form-results');
  await pressButton(page, 'Хаах');
  await pressButton(page, 'Үг хавсаргах');
  await captureScreen(page, 'social/form-no-words');
  await getLabel(page, 'Үг хайх').fill('xue');
  await captureWithText(page, 'social/form-words', '学生');
  await pressButton(page, /^学生/);
  await getLabel(page, 'Нийтлэлийн бичвэр').fill('Шинэ үг сурлаа. '.repeat(32));
  await captureScreen(page, 'social/form-too-long');
  await getLabel(page, 'Нийтлэлийн бичвэр').fill('Шинэ үг сурлаа.');
  await context.setOffline(true);
  await pressButton(page, 'Нийтлэх');
  await captureWithText(page, 'social/form-offline', 'Сүлжээ байхгүй');
  await pressButton(page, 'Буцах');
  await captureWithText(page, 'social/feed-offline', 'Сүлжээ байхгүй');
});

test('post form without a game result, and with a blocked word', async ({
  page,
}) => {
  await openSocialScreen(page, await createLearner(), 'Нийтлэл');
  await pressButton(page, 'Нийтлэл бичих');
  await pressButton(page, 'Тоглоомын оноо хавсаргах');
  await captureScreen(page, 'social/form-no-results');
  await pressButton(page, 'Хаах');
  await getLabel(page, 'Нийтлэлийн бичвэр').fill('NOVSH');
  await pressButton(page, 'Нийтлэх');
  await captureWithText(page, 'social/form-blocked-word', /хориотой үг/);
});
