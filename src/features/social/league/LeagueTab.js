import {useIsFocused, useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import MascotPrompt from '../../../components/MascotPrompt';
import Text from '../../../components/Text';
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
        <MascotPrompt>
          <Text role="heading" variant="heading">
            {strings.notJoined}
          </Text>
          <Text color="muted" size={15}>
            {strings.notJoinedHint}
          </Text>
        </MascotPrompt>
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
