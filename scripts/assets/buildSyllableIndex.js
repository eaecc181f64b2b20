import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const CLIP_DIRECTORY = 'assets/syllables';
const CLIP_EXTENSION = '.mp3';

/**
 * Writes syllableClips.js, which maps each clip name to its asset, because
 * Metro bundles only assets that a literal `require` names.
 */
export const buildSyllableIndex = outputDirectory => {
  const relativeDirectory = path
    .relative(outputDirectory, CLIP_DIRECTORY)
    .replaceAll(path.sep, '/');
  const properties = readdirSync(CLIP_DIRECTORY)
    .filter(fileName => fileName.endsWith(CLIP_EXTENSION))
    .sort()
    .map(fileName => {
      const clipName = path.basename(fileName, CLIP_EXTENSION);
      return `  ${clipName}: require('${relativeDirectory}/${fileName}'),\n`;
    });
  mkdirSync(outputDirectory, {recursive: true});
  writeFileSync(
    path.join(outputDirectory, 'syllableClips.js'),
    `export default {\n${properties.join('')}};\n`,
  );
};
