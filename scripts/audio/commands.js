// Process start-up costs more than one clip does, so every call takes a list.
import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);

const PRAAT_SCRIPT_DIRECTORY = path.resolve('scripts/audio');
const BATCH_SIZE = 50;

const splitIntoBatches = items =>
  Array.from({length: Math.ceil(items.length / BATCH_SIZE)}, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

const toPraatLiteral = value =>
  typeof value === 'number' ? value : `"${value.replaceAll('"', '""')}"`;

export const runInTemporaryDirectory = async callback => {
  const directory = await mkdtemp(path.join(tmpdir(), 'syllables-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
};

/**
 * Runs a Praat script once per argument list and returns all that it printed.
 * Path arguments must be absolute.
 */
export const runPraat = (scriptName, argumentLists) =>
  runInTemporaryDirectory(async directory => {
    const scriptPath = path.join(PRAAT_SCRIPT_DIRECTORY, `${scriptName}.praat`);
    const batchPath = path.join(directory, 'batch.praat');
    let output = '';
    for (const batch of splitIntoBatches(argumentLists)) {
      const lines = batch.map(
        args =>
          `runScript: ${[scriptPath, ...args].map(toPraatLiteral).join(', ')}\n`,
      );
      await writeFile(batchPath, lines.join(''));
      const {stdout} = await execFileAsync('praat_nogui', [
        '--run',
        '--no-pref-files',
        batchPath,
      ]);
      output += stdout;
    }
    return output;
  });

/** Returns, per file, the pitch in Hz of each 10 ms frame; null is unvoiced. */
export const measurePitch = async audioPaths => {
  const output = await runPraat(
    'measurePitch',
    audioPaths.map(audioPath => [audioPath]),
  );
  const lines = output.split('\n');
  return audioPaths.map((_, index) =>
    lines[index]
      .trim()
      .split(' ')
      .map(value => Number(value) || null),
  );
};

/** Converts each [inputPath, outputPath] pair with ffmpeg's `outputOptions`. */
export const transcodeFiles = async (pathPairs, outputOptions) => {
  for (const batch of splitIntoBatches(pathPairs)) {
    await execFileAsync('ffmpeg', [
      '-y',
      ...batch.flatMap(([inputPath]) => ['-i', inputPath]),
      ...batch.flatMap(([, outputPath], index) => [
        '-map',
        `${index}:a`,
        ...outputOptions.split(' '),
        outputPath,
      ]),
    ]);
  }
};
