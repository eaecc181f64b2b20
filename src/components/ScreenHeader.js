import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import {PAGE_MARGIN} from '../theme';
import IconButton from './IconButton';
import strings from './strings';
import Text from './Text';

/** A title, a back button when `onBack` is set, and `children` at the right. */
const ScreenHeader = ({title, onBack, children}) => {
  const backTitleSize = useIsCompact() ? 20 : 22;
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={strings.back}
          color="text"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <Text
        role="heading"
        variant="title"
        size={onBack ? backTitleSize : undefined}
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    minHeight: 64,
    paddingHorizontal: PAGE_MARGIN,
  },
  backButton: {marginLeft: -12},
  title: {flex: 1},
});

export default ScreenHeader;
