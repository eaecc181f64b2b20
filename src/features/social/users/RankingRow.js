import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useColors} from '../../../theme';
import Avatar from './Avatar';
import strings from './strings';

export const RANKING_ROW_HEIGHT = 58;

/** `profile` is null for a member whom the viewer may not see. */
const RankingRow = ({
  rank,
  rankColor = 'muted',
  weeklyXp,
  profile,
  onOpenProfile,
}) => {
  const colors = useColors();
  const name = profile?.username ?? strings.hiddenUser;
  const isSelf = profile?.relationship === 'self';
  return (
    <Touchable
      aria-label={strings.formatStanding(rank, name, weeklyXp)}
      disabled={!profile}
      onPress={() => onOpenProfile(profile)}
      style={[styles.row, isSelf && {backgroundColor: colors.surfaceVariant}]}>
      <Text variant="label" color={rankColor} style={styles.rank}>
        {rank}
      </Text>
      <Avatar username={name} />
      <View style={styles.labels}>
        <Text variant="label" color="text" numberOfLines={1}>
          {name}
        </Text>
        {isSelf && <Text variant="caption">{strings.self}</Text>}
      </View>
      <Text color="muted">{strings.formatXp(weeklyXp)}</Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: RANKING_ROW_HEIGHT,
    paddingHorizontal: 16,
  },
  rank: {minWidth: 24},
  labels: {flex: 1, marginLeft: 4},
});

export default RankingRow;
