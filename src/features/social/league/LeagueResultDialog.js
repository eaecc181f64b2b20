import {StyleSheet, View} from 'react-native';
import Dialog from '../../../components/Dialog';
import IconBadge from '../../../components/IconBadge';
import Mascot from '../../../components/Mascot';
import {acknowledgeLeagueResult} from '../../../services/api/social';
import {GAP} from '../../../theme';
import {useSocialMutation} from '../queries';
import {getTier} from '../tiers';
import strings from './strings';

const formatTitle = ({tier, nextTier}) => {
  const {name} = getTier(nextTier);
  if (nextTier === tier) {
    return strings.formatUnchanged(name);
  }
  return nextTier > tier
    ? strings.formatPromoted(name)
    : strings.formatDemoted(name);
};

const LeagueResultDialog = ({result}) => {
  const acknowledgement = useSocialMutation(acknowledgeLeagueResult);
  return (
    acknowledgement.isIdle && (
      <Dialog
        title={formatTitle(result)}
        message={strings.formatResult(result.finalRank, result.weeklyXp)}
        dismissLabel={strings.continue}
        onDismiss={() => acknowledgement.mutate(result.weekStart)}>
        <View style={styles.illustration}>
          <Mascot
            size={112}
            pose={result.nextTier > result.tier ? 'success' : 'default'}
          />
          <IconBadge
            icon="trophy"
            color={getTier(result.nextTier).color}
            size={88}
          />
        </View>
      </Dialog>
    )
  );
};

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    justifyContent: 'center',
  },
});

export default LeagueResultDialog;
