import {useIsFocused, useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import StateMessage from '../../../components/StateMessage';
import {ROUTES} from '../../../navigation/routes';
import {useLeagueQuery} from '../queries';
import ServerQueryView from '../ServerQueryView';
import {usePullToRefresh} from '../usePullToRefresh';
import LeagueHeader from './LeagueHeader';
import LeagueResultDialog from './LeagueResultDialog';
import Standings from './Standings';
import strings from './strings';

const JoinPrompt = () => {
  const navigation = useNavigation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.prompt}>
        <StateMessage
          pose="default"
          title={strings.notJoined}
          message={strings.notJoinedHint}
        />
      </ScrollView>
      <Button
        icon="lightning-bolt"
        label={strings.startReview}
        onPress={() => navigation.navigate(ROUTES.review)}
      />
    </>
  );
};

const LeagueTab = () => {
  const leagueQuery = useLeagueQuery();
  const refreshProps = usePullToRefresh(leagueQuery);
  const isFocused = useIsFocused();
  return (
    <ServerQueryView query={leagueQuery} skeletonHeights={[140, 420]}>
      {league => (
        <>
          <LeagueHeader league={league} fetchedAt={leagueQuery.dataUpdatedAt} />
          {league.standings.length > 0 ? (
            <Standings league={league} refreshProps={refreshProps} />
          ) : (
            <JoinPrompt />
          )}
          {league.unseenResult && isFocused && (
            <LeagueResultDialog result={league.unseenResult} />
          )}
        </>
      )}
    </ServerQueryView>
  );
};

const styles = StyleSheet.create({
  prompt: {flexGrow: 1, justifyContent: 'center'},
});

export default LeagueTab;
