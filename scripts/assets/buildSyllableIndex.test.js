import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ERHUA_CLIP_NAMES} from '../../src/domain/erhuaClips';
import {toNumberedSyllable} from '../../src/domain/pinyin';
import {SYLLABLES} from '../../src/domain/pinyinSyllables';
import {buildSyllableIndex} from './buildSyllableIndex';

describe('buildSyllableIndex', () => {
  let outputDirectory;
  let clipPaths;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'syllable-index-'));
    buildSyllableIndex(outputDirectory);
    const source = readFileSync(
      path.join(outputDirectory, 'syllableClips.js'),
      'utf8',
    );
    clipPaths = new Map(
      [...source.matchAll(/(\w+): require\('(.+)'\)/g)].map(
        ([, name, clipPath]) => [name, path.resolve(outputDirectory, clipPath)],
      ),
    );
  });

  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  it('requires only files that exist', () => {
    expect(
      [...clipPaths.values()].filter(clipPath => !existsSync(clipPath)),
    ).toEqual([]);
  });

  it('lists every syllable in all five tones', () => {
    const expectedNames = [...SYLLABLES, 'ng'].flatMap(syllable =>
      [1, 2, 3, 4, 5].map(tone => toNumberedSyllable(syllable + tone)),
    );
    expect(expectedNames.filter(name => !clipPaths.has(name))).toEqual([]);
  });

  it('lists every erhua clip', () => {
    const expectedNames = [...ERHUA_CLIP_NAMES.values()];
    expect(expectedNames.filter(name => !clipPaths.has(name))).toEqual([]);
  });
});
