import {useEvent} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import IconBadge from '../../components/IconBadge';
import sharedStrings from '../../components/strings';
import Text from '../../components/Text';
import {resolveVideoUrl} from '../../services/api/reels';
import {useServices} from '../../services/ServicesContext';
import {GAP, useColors} from '../../theme';
import strings from './strings';

const configurePlayer = player => {
  player.loop = true;
};

const ReelVideo = ({videoUrl}) => {
  const colors = useColors();
  const source = resolveVideoUrl(useServices().apiClient, videoUrl);
  const player = useVideoPlayer(source, configurePlayer);
  const {status} = useEvent(player, 'statusChange', {status: player.status});
  const {isPlaying} = useEvent(player, 'playingChange', {isPlaying: false});
  useEffect(() => {
    player.play();
  }, [player]);

  const reloadVideo = async () => {
    await player.replaceAsync(source);
    player.play();
  };

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        // A SurfaceView ignores the card's rounded corners on Android.
        surfaceType="textureView"
        style={styles.video}
      />
      {status === 'error' ? (
        <View style={[styles.overlay, {backgroundColor: colors.backdrop}]}>
          <Text role="alert" variant="label" color="white" align="center">
            {strings.videoFailed}
          </Text>
          <Button
            variant="onBrand"
            icon="refresh"
            label={sharedStrings.retry}
            onPress={reloadVideo}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={isPlaying ? strings.pause : strings.play}
          onPress={() => (isPlaying ? player.pause() : player.play())}
          style={styles.overlay}>
          {status !== 'readyToPlay' && (
            <ActivityIndicator size="large" color={colors.white} />
          )}
          {status === 'readyToPlay' && !isPlaying && (
            <IconBadge icon="play" color="white" size={72} />
          )}
        </Pressable>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  video: {height: '100%', position: 'absolute', width: '100%'},
  overlay: {alignItems: 'center', flex: 1, gap: GAP, justifyContent: 'center'},
});

export default ReelVideo;
