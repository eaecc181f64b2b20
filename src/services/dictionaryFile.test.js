import {Asset} from 'expo-asset';
import {File, Paths} from 'expo-file-system';
import {installDictionary} from './dictionaryFile';

jest.mock('../../assets/generated/dictionary.db', () => 1);
jest.mock('expo-asset', () => ({Asset: {fromModule: jest.fn()}}));

/** Makes the bundled dictionary a file whose content equals `hash`. */
const bundleDictionary = hash => {
  const file = new File(Paths.cache, `${hash}.db`);
  file.write(hash);
  const asset = {hash, localUri: file.uri, downloadAsync: jest.fn()};
  Asset.fromModule.mockReturnValue(asset);
  return asset;
};

const installFile = async () => new File(`file://${await installDictionary()}`);

test('the returned path holds the bundled dictionary', async () => {
  bundleDictionary('first');
  expect(await (await installFile()).text()).toBe('first');
});

test('an installed version is not copied again', async () => {
  const asset = bundleDictionary('repeated');
  await installDictionary();
  await installDictionary();
  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('an update deletes the previous version', async () => {
  bundleDictionary('previous');
  const previousFile = await installFile();
  bundleDictionary('next');
  await installDictionary();
  expect(previousFile.exists).toBe(false);
});

test('an interrupted installation is completed by the next', async () => {
  bundleDictionary('interrupted').downloadAsync.mockRejectedValueOnce(
    new Error('disk full'),
  );
  await expect(installDictionary()).rejects.toThrow('disk full');
  expect(await (await installFile()).text()).toBe('interrupted');
});

test('a truncated copy is replaced', async () => {
  bundleDictionary('truncated');
  const truncatedFile = new File(Paths.document, 'dictionary', 'truncated.db');
  truncatedFile.create({intermediates: true});
  truncatedFile.write('trunc');
  expect(await (await installFile()).text()).toBe('truncated');
});
