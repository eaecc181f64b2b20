import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {captureRef} from 'react-native-view-shot';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Opens the system's share sheet. */
export const sharing = {
  shareTextFile: async ({fileName, text, mimeType}) => {
    const file = new File(getSharedDirectory(), fileName);
    file.create({intermediates: true, overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {mimeType});
  },

  /** Deletes the files that `shareTextFile` wrote. */
  deleteSharedFiles: () => {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },

  /** Shares a picture of a View. On Android the View needs `collapsable={false}`. */
  shareView: async viewRef => {
    const location = await captureRef(viewRef, {format: 'png'});
    // iOS returns a path and Android a URI.
    await shareAsync(location.replace(/^\//, 'file:///'), {
      mimeType: 'image/png',
    });
  },
};
