import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {GAME_CATALOG} from '../../../domain/games/catalog';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {createBrandCorners, GAP, useColors} from '../../../theme';
import BestScore from '../BestScore';
import strings from '../strings';

export const GAME_CARD_HEIGHT = 112;

const GameCard = ({game, bestScore, onPress}) => {
  const colors = useColors();
  const isCompact = useIsCompact();
  const {name, icon, color} = GAME_CATALOG[game];
  return (
    <Card
      onPress={onPress}
      style={[styles.card, !isCompact && {minHeight: GAME_CARD_HEIGHT}]}>
      <View
        style={[
          styles.iconArea,
          {backgroundColor: colors[color], width: isCompact ? 64 : 96},
        ]}>
        <Icon name={icon} color="onAccent" size={isCompact ? 34 : 46} />
      </View>
      <View style={[styles.labels, !isCompact && styles.regularLabels]}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" size={isCompact ? 12 : 14}>
          {strings.descriptions[game]}
        </Text>
        {bestScore === null ? (
          <Text variant="captionBold" color="primary">
            {strings.notPlayed}
          </Text>
        ) : (
          <BestScore score={bestScore} />
        )}
      </View>
    </Card>
  );
};

const CORNERS = createBrandCorners(28);

const styles = StyleSheet.create({
  card: {...CORNERS, flexDirection: 'row', padding: 0},
  iconArea: {...CORNERS, alignItems: 'center', justifyContent: 'center'},
  labels: {
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    padding: GAP,
    paddingRight: 4,
  },
  regularLabels: {paddingLeft: 16},
});

export default GameCard;
