import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {createBrandCorners, RADIUS, useColors} from '../../theme';
import ReelHeading from './ReelHeading';
import ReelVideo from './ReelVideo';

/**
 * The player exists only while `isActive`, so a hidden reel neither plays nor downloads.
 * `hasStateMessage` is true when `children` is the limit or the error state.
 */
const ReelCard = ({reel, isActive, hasStateMessage, footer, children}) => {
  const colors = useColors();
  const isCompact = useIsCompact();
  const videoUrl = reel.content?.videoUrl;
  const hasLargeHeading = !isCompact && !videoUrl && !hasStateMessage;
  return (
    <View
      role="article"
      aria-hidden={!isActive}
      style={[styles.card, {backgroundColor: colors.surface}]}>
      {videoUrl && (
        <View style={[styles.video, {backgroundColor: colors.onAccent}]}>
          {isActive && <ReelVideo key={videoUrl} videoUrl={videoUrl} />}
        </View>
      )}
      <ReelHeading reel={reel} isCompact={!hasLargeHeading} />
      <ScrollView
        key={reel.id}
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        style={[hasLargeHeading && styles.text, videoUrl && styles.caption]}
        contentContainerStyle={[
          styles.body,
          !hasLargeHeading && styles.compactBody,
        ]}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {...createBrandCorners(RADIUS.hero), flex: 1, overflow: 'hidden'},
  video: {flex: 1},
  text: {flexGrow: 0},
  caption: {flexGrow: 0, maxHeight: '18%'},
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: 8,
    paddingHorizontal: 20,
    paddingTop: 20,
  },
  compactBody: {paddingBottom: 0, paddingHorizontal: 16, paddingTop: 8},
});

export default ReelCard;
