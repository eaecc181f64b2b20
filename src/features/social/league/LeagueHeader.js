import {StyleSheet, View} from 'react-native';
import IconBadge from '../../../components/IconBadge';
import Text from '../../../components/Text';
import {splitDuration} from '../../../domain/dates';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {GAP} from '../../../theme';
import {getTier, TIERS} from '../tiers';
import userStrings from '../users/strings';
import strings from './strings';

const BADGE_SIZE = 42;

const LeagueHeader = ({league, fetchedAt}) => {
  const isCompact = useIsCompact();
  const currentBadgeSize = isCompact ? 56 : 72;
  const elapsedMs = Math.max(0, useCurrentTime() - fetchedAt);
  const captions = [
    league.tier === TIERS.length && strings.topTier,
    league.promotionCount > 0 &&
      strings.formatPromotionCount(league.promotionCount),
    strings.formatRemainingTime(splitDuration(league.remainingMs - elapsedMs)),
  ];
  return (
    <View>
      <View style={styles.badges}>
        {TIERS.map(({number, color}) =>
          number > league.tier ? (
            <IconBadge
              key={number}
              icon="lock-outline"
              color="outline"
              iconColor="text"
              size={BADGE_SIZE}
            />
          ) : (
            <IconBadge
              key={number}
              icon="trophy"
              color={color}
              size={number === league.tier ? currentBadgeSize : BADGE_SIZE}
            />
          ),
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {userStrings.formatLeague(getTier(league.tier).name)}
      </Text>
      <Text color="muted" size={isCompact ? 13 : 15} align="center">
        {captions.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badges: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    justifyContent: 'center',
    marginBottom: 8,
    marginTop: 4,
  },
});

export default LeagueHeader;
