import {captureRef} from 'react-native-view-shot';

const downloadFile = (fileName, href) =>
  Object.assign(document.createElement('a'), {
    download: fileName,
    href,
  }).click();

/** Downloads the file that a phone would share. */
export const sharing = {
  shareTextFile: async ({fileName, text, mimeType}) =>
    downloadFile(
      fileName,
      URL.createObjectURL(new Blob([text], {type: mimeType})),
    ),
  deleteSharedFiles: () => {},
  shareView: async viewRef =>
    downloadFile('toti.png', await captureRef(viewRef, {result: 'data-uri'})),
};
