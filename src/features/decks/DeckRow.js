import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import IconBadge from '../../components/IconBadge';
import ProgressBar from '../../components/ProgressBar';
import settingsStrings from '../../components/settings/strings';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import wordStrings from '../../components/words/strings';
import {ROUTES} from '../../navigation/routes';
import {GAP} from '../../theme';
import {countStartedCards, getDeckKey, getDeckTitle} from './deckSummaries';
import strings from './strings';

const LEVEL_COLORS = {zh: 'cyan', en: 'green'};

const getAppearance = ({deck, group}) => {
  if (group) {
    return {
      icon: 'folder',
      color: 'yellow',
      caption: wordStrings.languages[group.lang],
    };
  }
  if (deck.isOwnWords) {
    return {icon: 'pencil', color: 'coral'};
  }
  return {
    icon: 'cards',
    color: LEVEL_COLORS[deck.lang],
    caption: settingsStrings.levelNames[deck.lang][deck.level - 1],
  };
};

const DeckRow = ({summary}) => {
  const navigation = useNavigation();
  const {deck, counts} = summary;
  const {icon, color, caption} = getAppearance(summary);
  const title = getDeckTitle(summary);
  const wordCount = strings.formatWordCount(counts.total);
  const startedCount = countStartedCards(counts);
  return (
    <Touchable
      aria-label={`${title}, ${wordCount}`}
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.deckDetail, {deck})}>
      <IconBadge icon={icon} color={color} size={40} />
      <View style={styles.fill}>
        <Text variant="heading" size={17} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">
          {caption ? `${caption} · ${wordCount}` : wordCount}
        </Text>
        {counts.total > 0 && (
          <View style={styles.progress}>
            <ProgressBar
              // A recycled row must not animate from its previous deck's progress.
              key={getDeckKey(deck)}
              progress={startedCount / counts.total}
              height={8}
              style={styles.fill}
            />
            <Text variant="caption" align="right" style={styles.count}>
              {`${startedCount} / ${counts.total}`}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  fill: {flex: 1},
  progress: {alignItems: 'center', flexDirection: 'row', gap: 4},
  count: {minWidth: 68},
});

export default DeckRow;
