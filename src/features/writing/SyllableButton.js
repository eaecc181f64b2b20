import AudioButton from '../../components/AudioButton';
import {listClipNames} from '../../domain/toneSandhi';

/** Plays the bundled clip of a character's reading. */
const SyllableButton = ({character: {char, syllable}, ...props}) => (
  <AudioButton
    playAudio={audio =>
      audio.playClips(listClipNames({headword: char, syllables: [syllable]}))
    }
    {...props}
  />
);

export default SyllableButton;
