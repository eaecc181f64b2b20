import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {NEUTRAL_TONE} from '../../src/domain/pinyin';
import {runPraat, transcodeFiles} from './commands';
import {findSplice} from './splices';
import {toZhuyin} from './zhuyin';

const RECORDING_DIRECTORY = '/usr/share/gcin-voice/ogg';
const SPEAKER_FILE_NAME = '3.ogg';
const DIRECTORY_SUFFIX_BY_TONE = {1: '', 2: '2', 3: '3', 4: '4', 5: '1'};

// The speaker's tones 1 and 2 are long and periodic; 3 and 4 end in creak.
const SOURCE_TONE_ORDER = [1, 2, 4, 3];

// The tone 1 recordings of these syllables contain a loud breath pop.
const BREATH_POP_SYLLABLES = ['bu', 'ju', 'pen', 'qu', 'quan', 'xu', 'xue'];

const getSourceToneOrder = (syllable, tone) => {
  const toneOrder = BREATH_POP_SYLLABLES.includes(syllable)
    ? [2, 1, 4, 3]
    : SOURCE_TONE_ORDER;
  return tone === NEUTRAL_TONE
    ? [NEUTRAL_TONE, ...toneOrder]
    : [...toneOrder, NEUTRAL_TONE];
};

const listRecordings = (directory, syllable, toneOrder = SOURCE_TONE_ORDER) =>
  toneOrder
    .map(tone => toZhuyin(syllable) + DIRECTORY_SUFFIX_BY_TONE[tone])
    .map(name => path.join(directory, `${name}.wav`))
    .filter(existsSync);

// Praat 6.3 cannot read all of the package's Ogg files.
const decodeRecordings = directory =>
  transcodeFiles(
    readdirSync(RECORDING_DIRECTORY).map(name => [
      path.join(RECORDING_DIRECTORY, name, SPEAKER_FILE_NAME),
      path.join(directory, `${name}.wav`),
    ]),
    '-ac 1 -ar 24000',
  );

const listRecordedSources = ({syllable, tone, hasErhua}, directory) => {
  const toneOrder = getSourceToneOrder(syllable, tone);
  return hasErhua
    ? []
    : listRecordings(directory, syllable, toneOrder).map(sourcePath => ({
        sourcePath,
      }));
};

const listSplicedSources = (clip, directory) => {
  const splice = findSplice(clip);
  if (!splice) {
    return [];
  }
  const {head, headEnd, tail, tailStart} = splice;
  const [tailPath] = listRecordings(directory, tail);
  return listRecordings(directory, head).map((headPath, index) => {
    const sourcePath = path.join(directory, `${clip.name}-splice${index}.wav`);
    return {
      sourcePath,
      spliceArguments: [headPath, headEnd, tailPath, tailStart, sourcePath],
    };
  });
};

const listSources = (clip, directory) => {
  const sources = [
    ...listRecordedSources(clip, directory),
    ...listSplicedSources(clip, directory),
  ];
  if (sources.length === 0) {
    throw new Error(`clip "${clip.name}" has no recording and no splice`);
  }
  return sources;
};

/**
 * Writes decoded and spliced recordings to `directory`. Returns `clips`, each
 * with the `sourcePaths` that it can be resynthesized from, best first.
 */
export const prepareSources = async (clips, directory) => {
  await decodeRecordings(directory);
  const sourceLists = clips.map(clip => listSources(clip, directory));
  await runPraat(
    'splice',
    sourceLists
      .flat()
      .map(source => source.spliceArguments)
      .filter(Boolean),
  );
  return clips.map((clip, index) => ({
    ...clip,
    sourcePaths: sourceLists[index].map(source => source.sourcePath),
  }));
};
