import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {ImportError} from '../domain/wordImport';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const readAssetText = asset => new File(asset.uri).text();

/** `readText` decodes a picked document as UTF-8. */
export const createFilePicker = readText => ({
  /** Resolves to `{name, text}`, or to null when the user cancels. */
  pickTextFile: async () => {
    // Phones report CSV and TSV under many MIME types, so any file can be picked.
    const {canceled, assets} = await getDocumentAsync();
    if (canceled) {
      return null;
    }
    const [asset] = assets;
    if (asset.size > MAX_FILE_BYTES) {
      throw new ImportError(
        'import_too_large',
        `file size must be at most ${MAX_FILE_BYTES} bytes; got ${asset.size}`,
      );
    }
    try {
      return {name: asset.name, text: await readText(asset)};
    } catch (error) {
      throw new ImportError('import_not_text', error.message);
    }
  },
});
