import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import WordRow from '../../components/WordRow';
import {ROUTES} from '../../navigation/routes';
import ChartCard from './ChartCard';
import strings from './strings';

const HardestWords = ({items}) => {
  const navigation = useNavigation();
  if (items.length === 0) {
    return (
      <ChartCard title={strings.hardestTitle}>
        <Text size={15} color="muted">
          {strings.noHardestWords}
        </Text>
      </ChartCard>
    );
  }
  return (
    <ChartCard title={strings.hardestTitle}>
      <View style={styles.list}>
        {items.map(item => (
          <WordRow
            key={item.id}
            item={item}
            onPress={() =>
              navigation.navigate(ROUTES.wordDetail, {cardId: item.id})
            }>
            <Text
              variant="captionBold"
              size={12}
              color="error"
              align="right"
              maxFontSizeMultiplier={1.2}
              style={styles.lapses}>
              {strings.formatLapses(item.card.lapses)}
            </Text>
          </WordRow>
        ))}
      </View>
      <Button
        label={strings.practiceHardest}
        onPress={() =>
          navigation.navigate(ROUTES.practice, {
            cardIds: items.map(item => item.id),
          })
        }
      />
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  list: {marginHorizontal: -16},
  lapses: {maxWidth: 64},
});

export default HardestWords;
