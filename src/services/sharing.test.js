import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {sharing} from './sharing';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const shareText = async text => {
  await sharing.shareTextFile({
    fileName: 'words.csv',
    text,
    mimeType: 'text/csv',
  });
  return new File(shareAsync.mock.lastCall[0]);
};

test('a shared file holds the latest text', async () => {
  await shareText('苹果,алим');
  const file = await shareText('书,ном');
  expect(await file.text()).toBe('书,ном');
});

test('deleteSharedFiles removes the files, and can be repeated', async () => {
  const file = await shareText('书,ном');
  sharing.deleteSharedFiles();
  sharing.deleteSharedFiles();
  expect(file.exists).toBe(false);
});

test('a captured view is shared as a file URI', async () => {
  captureRef.mockResolvedValue(
    Platform.select({
      ios: '/cache/view.png',
      android: 'file:///cache/view.png',
    }),
  );
  await sharing.shareView({current: null});
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/view.png', {
    mimeType: 'image/png',
  });
});
