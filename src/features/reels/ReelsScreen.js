import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import sharedStrings from '../../components/strings';
import {useDateChange} from '../../hooks/useDateChange';
import {useIsPremium} from '../../hooks/useIsPremium';
import {useSettings} from '../../hooks/useSettings';
import {PAGE_MARGIN} from '../../theme';
import ReelFeed from './ReelFeed';
import strings from './strings';

const TAG_OPTIONS = [
  {value: null, label: strings.allTags},
  ...Object.entries(strings.tags).map(([value, label]) => ({value, label})),
];

const ReelsScreen = ({navigation}) => {
  const {targets} = useSettings();
  const isPremium = useIsPremium();
  const [tag, setTag] = useState(null);
  const [dayIndex, setDayIndex] = useState(0);
  useDateChange(() => setDayIndex(dayIndex + 1));

  const lang = targets.length === 1 ? targets[0] : null;
  // A purchase, or a free user's new day, changes which reels are locked.
  const feedKey = [lang, tag, isPremium ? 'premium' : dayIndex].join();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={sharedStrings.back}
        color="text"
        onPress={navigation.goBack}
      />
      <View style={styles.filter}>
        <ChipRow options={TAG_OPTIONS} value={tag} onChange={setTag} />
      </View>
    </View>
  );
  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.content}>
      <ReelFeed
        key={feedKey}
        feedKey={feedKey}
        filters={{lang, tag}}
        endAction={
          tag
            ? {label: strings.showAllTags, onPress: () => setTag(null)}
            : {label: strings.goHome, onPress: navigation.goBack}
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingLeft: 4,
    paddingTop: 8,
    paddingBottom: 4,
  },
  filter: {flex: 1, overflow: 'hidden', paddingRight: PAGE_MARGIN},
  content: {paddingBottom: 0, paddingHorizontal: 8},
});

export default ReelsScreen;
