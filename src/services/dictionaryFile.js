import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import dictionaryModule from '../../assets/generated/dictionary.db';

/** Copies the bundled dictionary to a file, once per dictionary version, and returns its path. */
export const installDictionary = async () => {
  const asset = Asset.fromModule(dictionaryModule);
  const directory = new Directory(Paths.document, 'dictionary');
  const installedFile = new File(directory, `${asset.hash}.db`);
  if (!installedFile.exists) {
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    await asset.downloadAsync();
    // Renamed last, so that an interrupted copy is never taken for a complete one.
    const partialFile = new File(directory, 'partial.db');
    await new File(asset.localUri).copy(partialFile);
    partialFile.rename(installedFile.name);
  }
  return decodeURIComponent(new URL(installedFile.uri).pathname);
};
