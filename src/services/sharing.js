import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {captureRef} from 'react-native-view-shot';

/** Opens the system's share sheet. */
export const sharing = {
  shareTextFile: async ({fileName, text, mimeType}) => {
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {mimeType});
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
