import syllableClips from '../../../assets/generated/syllableClips';
import {CodedError} from '../../domain/CodedError';
import {splitSyllables} from '../../domain/pinyin';
import {formatSentence} from '../../domain/sentenceTiles';
import {listClipNames} from '../../domain/toneSandhi';

/** Returns the clips of a Chinese word, or null if its reading has a syllable with no clip. */
const findWordClips = ({lang, headword, reading}) => {
  const syllables = lang === 'zh' ? splitSyllables(reading) : null;
  const clips =
    syllables &&
    listClipNames({headword, syllables}).map(name => syllableClips[name]);
  return clips?.length > 0 && clips.every(Boolean) ? clips : null;
};

/** Each play function stops the previous sound, and resolves when its own ends or is stopped. */
export const createAudioService = ({systemVoice, clipPlayer}) => {
  let playback = new AbortController();

  const stopPlayback = () => {
    playback.abort();
    return systemVoice.stopSpeaking();
  };

  /** Speaks `text` if it is set and a voice can; otherwise plays `sources`. */
  const playSound = async ({lang, text, sources}) => {
    const stopped = stopPlayback();
    playback = new AbortController();
    const {signal} = playback;
    await Promise.all([stopped, clipPlayer.enablePlayback()]);
    const canSpeak = text && (await systemVoice.hasVoice(lang));
    if (
      signal.aborted ||
      (canSpeak && (await systemVoice.speakText(text, lang)))
    ) {
      return;
    }
    if (!sources) {
      throw new CodedError(
        `voice_missing_${lang}`,
        `no system voice or bundled clip can play this text in lang ${lang}`,
      );
    }
    await clipPlayer.playSources(sources, signal);
  };

  return {
    stopPlayback,

    /** `item` is a study item. The system voice cannot be told which reading to use. */
    playWord: item => {
      const sources = findWordClips(item);
      const isAmbiguous = item.isOwnWord
        ? item.headword.length === 1
        : item.hasSeveralReadings;
      return playSound({
        lang: item.lang,
        text: isAmbiguous && sources ? null : item.headword,
        sources,
      });
    },

    playSentence: ({lang, text}) =>
      playSound({lang, text: formatSentence(text, lang)}),

    /** `clipNames` are numbered syllables such as `ma3`. */
    playClips: clipNames =>
      playSound({sources: clipNames.map(name => syllableClips[name])}),

    playRecording: uri => playSound({sources: [{uri}]}),
  };
};
