import {StyleSheet, View} from 'react-native';
import ListCard from '../../../components/ListCard';
import StateMessage from '../../../components/StateMessage';
import Text from '../../../components/Text';
import VirtualListCard from '../../../components/VirtualListCard';
import {GAP} from '../../../theme';
import ServerQueryView from '../ServerQueryView';
import {usePullToRefresh} from '../usePullToRefresh';
import RankingRow from '../users/RankingRow';
import RelationshipRow from '../users/RelationshipRow';
import BlockedUsers from './BlockedUsers';
import strings from './strings';

const RequestSection = ({title, profiles, onOpenProfile}) =>
  profiles.length > 0 && (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ListCard>
        {profiles.map(profile => (
          <RelationshipRow
            key={profile.id}
            profile={profile}
            onPress={() => onOpenProfile(profile)}
          />
        ))}
      </ListCard>
    </>
  );

const FriendList = ({friendsQuery, onOpenProfile}) => {
  const refreshProps = usePullToRefresh(friendsQuery);
  return (
    <ServerQueryView query={friendsQuery} skeletonHeights={[24, 58, 58, 58]}>
      {({ranking, receivedRequests, sentRequests, blockedUsers}) => (
        <VirtualListCard
          rows={ranking}
          renderRow={profile => (
            <RankingRow
              rank={ranking.indexOf(profile) + 1}
              weeklyXp={profile.weeklyXp}
              profile={profile}
              onOpenProfile={onOpenProfile}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <RequestSection
                title={strings.receivedRequests}
                profiles={receivedRequests}
                onOpenProfile={onOpenProfile}
              />
              <Text role="heading" variant="heading">
                {strings.ranking}
              </Text>
            </View>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <RequestSection
                title={strings.sentRequests}
                profiles={sentRequests}
                onOpenProfile={onOpenProfile}
              />
              {ranking.length === 1 && (
                <StateMessage
                  pose="default"
                  title={strings.noFriends}
                  message={strings.formatNoFriendsHint(ranking[0].username)}
                />
              )}
              {blockedUsers.length > 0 && <BlockedUsers users={blockedUsers} />}
            </View>
          }
          {...refreshProps}
        />
      )}
    </ServerQueryView>
  );
};

const styles = StyleSheet.create({
  header: {gap: GAP, paddingBottom: GAP},
  footer: {gap: GAP, paddingTop: GAP},
});

export default FriendList;
