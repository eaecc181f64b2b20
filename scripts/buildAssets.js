import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {buildDictionary} from './assets/buildDictionary';
import {buildFonts} from './assets/buildFonts';
import {buildIcons} from './assets/buildIcons';
import {buildSyllableIndex} from './assets/buildSyllableIndex';
import {buildEntries} from './content/buildEntries';
import {readContentRows} from './content/readContent';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/generated');

const buildAssets = async () => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const entries = buildEntries([
    ...readContentRows('zh'),
    ...readContentRows('en'),
  ]);
  buildDictionary(path.join(OUTPUT_DIRECTORY, 'dictionary.db'), entries);
  buildSyllableIndex(OUTPUT_DIRECTORY);
  buildIcons(OUTPUT_DIRECTORY);
  await buildFonts(OUTPUT_DIRECTORY);
  console.log(`Built assets/generated with ${entries.length} entries`);
};

buildAssets();
