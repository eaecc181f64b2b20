import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {getProfileSummary} from '../../db/profileSummary';
import {getProviderName} from '../../domain/account';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {createBrandCorners, GAP, RADIUS, useColors} from '../../theme';
import strings from './strings';
import UsernameDialog from './UsernameDialog';

const Statistic = ({icon, color, value = '–', label}) => (
  <View
    accessible
    aria-label={`${value} ${label}`}
    style={[styles.statistic, {backgroundColor: useColors().white}]}>
    <View style={styles.value}>
      <IconBadge icon={icon} color={color} size={28} />
      <Text
        variant="title"
        size={22}
        color="onAccent"
        maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
    </View>
    <Text variant="caption" color="onAccent" align="center">
      {label}
    </Text>
  </View>
);

const ProfileHeader = ({user}) => {
  const colors = useColors();
  const [isEditing, setIsEditing] = useState(false);
  const {data: summary} = useLocalQuery(['profileSummary'], database =>
    getProfileSummary(database, Date.now()),
  );
  const providerName = getProviderName(user.authId);
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandLight]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={styles.header}>
      <View style={styles.identity}>
        <View
          aria-hidden
          style={[styles.avatar, {backgroundColor: colors.yellow}]}>
          <Text
            variant="title"
            size={24}
            color="onAccent"
            maxFontSizeMultiplier={1}>
            {user.username[0].toUpperCase()}
          </Text>
        </View>
        <View style={styles.names}>
          <Text
            variant="title"
            size={20}
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.6}>
            {user.username}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={1}>
            {providerName
              ? strings.formatProviderAccount(providerName)
              : user.authId}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          label={strings.editUsername}
          color="onAccent"
          onPress={() => setIsEditing(true)}
        />
      </View>
      <View style={styles.statistics}>
        <Statistic
          icon="fire"
          color="coral"
          value={summary?.streak}
          label={strings.streak}
        />
        <Statistic
          icon="lightning-bolt"
          color="yellow"
          value={summary?.totalXp}
          label={strings.totalXp}
        />
      </View>
      {isEditing && (
        <UsernameDialog
          initialUsername={user.username}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: {...createBrandCorners(RADIUS.hero), gap: GAP, padding: 16},
  identity: {alignItems: 'center', flexDirection: 'row', marginRight: -8},
  avatar: {
    ...createBrandCorners(24),
    alignItems: 'center',
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
  names: {flex: 1, marginLeft: GAP},
  statistics: {flexDirection: 'row', gap: 8},
  statistic: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flex: 1,
    paddingVertical: 8,
  },
  value: {alignItems: 'center', flexDirection: 'row', gap: 8},
});

export default ProfileHeader;
