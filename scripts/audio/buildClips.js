// Usage, from the repository root: tsx scripts/audio/buildClips.js
import {copyFile, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {ERHUA_CLIP_NAMES} from '../../src/domain/erhuaClips';
import {getTone, toNumberedSyllable} from '../../src/domain/pinyin';
import {SYLLABLES} from '../../src/domain/pinyinSyllables';
import {
  measurePitch,
  runInTemporaryDirectory,
  runPraat,
  transcodeFiles,
} from './commands';
import {prepareSources} from './sources';
import {matchesTone, TONE_TARGETS} from './toneContours';

const OUTPUT_DIRECTORY = path.resolve('assets/syllables');
const MP3_OPTIONS = '-c:a libmp3lame -b:a 32k -id3v2_version 0';

const describeClip = (numberedSyllable, name = numberedSyllable) => ({
  name,
  syllable: numberedSyllable.slice(0, -1),
  tone: getTone(numberedSyllable),
  hasErhua: name !== numberedSyllable,
});

const listClips = () => [
  ...[...ERHUA_CLIP_NAMES].map(([syllable, name]) =>
    describeClip(syllable, name),
  ),
  ...[...SYLLABLES, 'ng'].flatMap(syllable =>
    Object.keys(TONE_TARGETS).map(tone =>
      describeClip(toNumberedSyllable(syllable + tone)),
    ),
  ),
];

/** Resynthesizes and encodes `clips`, and returns the MP3 paths. */
const renderClips = async (clips, sourceIndex, directory) => {
  const getPath = ({name}, extension) =>
    path.join(directory, `${name}.${extension}`);
  await runPraat(
    'resynthesize',
    clips.map(clip => {
      const {contour, duration, levelDbfs} = TONE_TARGETS[clip.tone];
      return [
        clip.sourcePaths[sourceIndex],
        contour.join(' '),
        duration,
        levelDbfs,
        getPath(clip, 'wav'),
      ];
    }),
  );
  await transcodeFiles(
    clips.map(clip => [getPath(clip, 'wav'), getPath(clip, 'mp3')]),
    MP3_OPTIONS,
  );
  return clips.map(clip => getPath(clip, 'mp3'));
};

// Each clip comes from its first source whose encoded result passes the contour
// check. When none passes, the first is kept and listed as a failure.
const buildClips = async temporaryDirectory => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const clips = await prepareSources(listClips(), temporaryDirectory);
  const failedNames = new Set(clips.map(clip => clip.name));
  const maxSourceCount = Math.max(
    ...clips.map(clip => clip.sourcePaths.length),
  );

  for (let sourceIndex = 0; sourceIndex < maxSourceCount; sourceIndex += 1) {
    const pendingClips = clips.filter(
      clip =>
        failedNames.has(clip.name) && sourceIndex < clip.sourcePaths.length,
    );
    const mp3Paths = await renderClips(
      pendingClips,
      sourceIndex,
      temporaryDirectory,
    );
    const pitchTracks = await measurePitch(mp3Paths);
    for (const [index, {name, tone}] of pendingClips.entries()) {
      const isMatch = matchesTone(pitchTracks[index], tone);
      if (isMatch) {
        failedNames.delete(name);
      }
      if (isMatch || sourceIndex === 0) {
        await copyFile(
          mp3Paths[index],
          path.join(OUTPUT_DIRECTORY, `${name}.mp3`),
        );
      }
    }
  }

  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'contourFailures.json'),
    `${JSON.stringify([...failedNames].sort(), null, 2)}\n`,
  );
  console.log(
    `${clips.length} clips written; ${failedNames.size} failed the contour check`,
  );
};

runInTemporaryDirectory(buildClips);
