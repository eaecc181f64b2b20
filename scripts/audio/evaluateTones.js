// Classifies the bundled clips' tones by their nearest neighbours among other
// speakers' recordings, which are named <syllable><tone>.<extension>.
// Usage: tsx scripts/audio/evaluateTones.js SPEAKER_DIRECTORY...
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {measurePitch} from './commands';
import {findVoicedRun, resampleContour, toSemitones} from './toneContours';

const CLIP_DIRECTORY = 'assets/syllables';
const FILE_NAME_PATTERN = /^[a-z]+([1-4])\.\w+$/;
const TONES = [1, 2, 3, 4];
const FEATURE_COUNT = 10;
const NEIGHBOUR_COUNT = 15;

const extractFeatures = voicedRun => {
  const semitones = resampleContour(voicedRun, FEATURE_COUNT).map(toSemitones);
  const mean = semitones.reduce((sum, value) => sum + value) / FEATURE_COUNT;
  return semitones.map(value => value - mean);
};

const readSamples = async directory => {
  const fileNames = readdirSync(directory).filter(name =>
    FILE_NAME_PATTERN.test(name),
  );
  const pitchTracks = await measurePitch(
    fileNames.map(name => path.resolve(directory, name)),
  );
  return pitchTracks.map(findVoicedRun).map((voicedRun, index) => ({
    fileName: fileNames[index],
    tone: Number(fileNames[index].match(FILE_NAME_PATTERN)[1]),
    features: voicedRun.length > 0 ? extractFeatures(voicedRun) : null,
  }));
};

const classifyTone = (features, references) => {
  const neighbours = references
    .map(reference => ({
      tone: reference.tone,
      distance: Math.hypot(
        ...reference.features.map((value, index) => value - features[index]),
      ),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, NEIGHBOUR_COUNT);
  const voteCounts = TONES.map(
    tone => neighbours.filter(neighbour => neighbour.tone === tone).length,
  );
  return TONES[voteCounts.indexOf(Math.max(...voteCounts))];
};

const evaluateTones = async speakerDirectories => {
  if (speakerDirectories.length === 0) {
    throw new Error('expected at least one SPEAKER_DIRECTORY argument');
  }
  const references = [];
  for (const directory of speakerDirectories) {
    references.push(
      ...(await readSamples(directory)).filter(sample => sample.features),
    );
  }
  const clips = await readSamples(CLIP_DIRECTORY);
  const errors = clips.filter(
    ({features, tone}) =>
      !features || classifyTone(features, references) !== tone,
  );
  console.log(
    `${clips.length - errors.length} of ${clips.length} clips classified as labelled`,
  );
  errors.forEach(clip => console.log(`misclassified: ${clip.fileName}`));
};

evaluateTones(process.argv.slice(2));
