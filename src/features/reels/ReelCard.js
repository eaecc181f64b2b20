import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {createBrandCorners, RADIUS, useColors} from '../../theme';
import ReelHeading from './ReelHeading';
import ReelVideo from './ReelVideo';

/** The player exists only while `isActive`, so a hidden reel neither plays nor downloads. */
const ReelCard = ({reel, isActive, footer, children}) => {
  const colors = useColors();
  const isCompact = useIsCompact();
  const videoUrl = reel.content?.videoUrl;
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
      <ReelHeading reel={reel} isCompact={isCompact || Boolean(videoUrl)} />
      <ScrollView
        key={reel.id}
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        style={videoUrl && styles.caption}
        contentContainerStyle={[
          styles.body,
          (isCompact || videoUrl) && styles.compactBody,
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
  caption: {flexGrow: 0, maxHeight: '18%'},
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingTop: 16,
  },
  compactBody: {paddingHorizontal: 16, paddingTop: 8},
});

export default ReelCard;
