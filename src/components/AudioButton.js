import {useMutation} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';
import Dialog from './Dialog';
import IconButton from './IconButton';
import {describePlaybackError} from './playbackErrors';
import strings from './strings';

/** Calls `playAudio(audioService)`, and explains a failure. */
const AudioButton = ({
  playAudio,
  label = strings.listen,
  background = 'surfaceVariant',
  ...props
}) => {
  const {audio} = useServices();
  const playback = useMutation({mutationFn: () => playAudio(audio)});
  return (
    <>
      <IconButton
        icon="volume-high"
        label={label}
        color={playback.isPending ? 'onPrimary' : 'primary'}
        background={playback.isPending ? 'primary' : background}
        onPress={() => playback.mutate()}
        {...props}
      />
      {playback.isError && (
        <Dialog
          {...describePlaybackError(playback.error)}
          dismissLabel={strings.acknowledge}
          onDismiss={playback.reset}
        />
      )}
    </>
  );
};

export default AudioButton;
