import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {getLocalHour} from '../../domain/dates';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useSessionStore} from '../../store/sessionStore';
import {RADIUS} from '../../theme';
import strings from './strings';

const getGreeting = hour => {
  if (hour < 4 || hour >= 18) {
    return strings.eveningGreeting;
  }
  return hour < 12 ? strings.morningGreeting : strings.afternoonGreeting;
};

const Counter = ({icon, color, value, label}) => (
  <Card accessible aria-label={label} style={styles.counter}>
    <Icon name={icon} color={color} size={20} />
    <Text variant="label" color="text" maxFontSizeMultiplier={1.2}>
      {value}
    </Text>
  </Card>
);

const HomeHeader = ({streak, todayXp}) => {
  const username = useSessionStore(state => state.user?.username);
  const hour = getLocalHour(useCurrentTime());
  return (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <Text color="muted" size={14} numberOfLines={1}>
          {getGreeting(hour)}
        </Text>
        <Text
          variant="title"
          size={20}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}>
          {username}
        </Text>
      </View>
      <Counter
        icon="fire"
        color={streak > 0 ? 'coral' : 'muted'}
        value={streak}
        label={strings.formatStreak(streak)}
      />
      <Counter
        icon="lightning-bolt"
        color="yellow"
        value={`${todayXp} XP`}
        label={strings.formatTodayXp(todayXp)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', gap: 8, marginTop: 8},
  greeting: {flex: 1},
  counter: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 12,
    paddingVertical: 8,
  },
});

export default HomeHeader;
