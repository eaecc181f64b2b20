import {importDatabaseFromAssetAsync} from 'expo-sqlite';
import dictionaryModule from '../../assets/generated/dictionary.db';

const DICTIONARY_NAME = 'dictionary.db';

/** Imports the dictionary into the browser's private file system, replacing an older build. */
export const installDictionary = async () => {
  await importDatabaseFromAssetAsync(DICTIONARY_NAME, {
    assetId: dictionaryModule,
    forceOverwrite: true,
  });
  return DICTIONARY_NAME;
};
