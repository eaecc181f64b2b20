import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {describePlaybackError} from '../../../components/playbackErrors';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import strings from '../strings';

const PlaybackErrorBanner = ({error}) => {
  const {title, message} = describePlaybackError(error);
  return <Banner icon="volume-off" message={`${title}. ${message}`} />;
};

/** Covers the board, which keeps its state. */
const PauseOverlay = ({
  session: {state, playbackError, resumeGame},
  onQuit,
}) => (
  <View aria-modal style={StyleSheet.absoluteFill}>
    <Screen
      footer={
        <>
          <Button icon="play" label={strings.resume} onPress={resumeGame} />
          <Button variant="text" label={strings.quit} onPress={onQuit} />
        </>
      }>
      <StateMessage
        pose="offline"
        title={strings.pausedTitle}
        message={state.score > 0 ? strings.pausedMessage : undefined}
      />
      {playbackError && <PlaybackErrorBanner error={playbackError} />}
    </Screen>
  </View>
);

export default PauseOverlay;
