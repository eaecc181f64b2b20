import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import dictionaryModule from '../../assets/generated/dictionary.db';

/** Copies the bundled dictionary to a file, once per dictionary version, and returns its path. */
export const installDictionary = async () => {
  const asset = Asset.fromModule(dictionaryModule);
  const directory = new Directory(Paths.document, 'dictionary');
  const installedFile = new File(directory, `${asset.hash}.db`);
  // Marks a complete copy. A rename cannot, because expo-file-system's is not atomic on Android 7.
  const markerFile = new File(directory, `${asset.hash}.complete`);
  if (!markerFile.exists) {
    if (directory.exists) {
      directory.delete();
    }
    directory.create();
    await asset.downloadAsync();
    await new File(asset.localUri).copy(installedFile);
    markerFile.create();
  }
  return decodeURIComponent(new URL(installedFile.uri).pathname);
};
