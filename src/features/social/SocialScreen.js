import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import FeedTab from './feed/FeedTab';
import FriendsTab from './friends/FriendsTab';
import LeagueTab from './league/LeagueTab';
import {useFriendsQuery} from './queries';
import strings from './strings';
import {useLiveUpdates} from './useLiveUpdates';

const SocialScreen = () => {
  const [tab, setTab] = useState('league');
  const friendsQuery = useFriendsQuery();
  const requestCount = friendsQuery.data?.receivedRequests.length;
  useLiveUpdates();
  const friendsLabel = requestCount
    ? strings.formatFriendsWithRequests(requestCount)
    : strings.friends;
  return (
    <Screen isScrollable={false}>
      <SegmentedControl
        options={[
          {value: 'friends', label: friendsLabel},
          {value: 'league', label: strings.league},
          {value: 'feed', label: strings.feed},
        ]}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'friends' && <FriendsTab friendsQuery={friendsQuery} />}
      {tab === 'league' && <LeagueTab />}
      {tab === 'feed' && <FeedTab />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {marginTop: 8},
});

export default SocialScreen;
