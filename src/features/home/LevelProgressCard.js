import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LevelProgressRow from '../../components/LevelProgressRow';
import Text from '../../components/Text';
import {ROUTES} from '../../navigation/routes';
import {GAP} from '../../theme';
import strings from './strings';

const LevelProgressCard = ({levels}) => {
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.progress)}>
      <View style={styles.header}>
        <Text variant="heading">{strings.progressTitle}</Text>
        <Icon name="chevron-right" color="muted" />
      </View>
      {levels.map(({lang, level, startedCount, totalCount}) => (
        <LevelProgressRow
          key={lang}
          lang={lang}
          level={level}
          count={startedCount}
          totalCount={totalCount}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: GAP},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});

export default LevelProgressCard;
