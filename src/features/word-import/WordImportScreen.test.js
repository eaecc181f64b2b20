import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../test/renderApp';
import wordStrings from '../../components/words/strings';

test('a double tap on the file picker previews the picked file', async () => {
  const {services} = await renderApp();
  // The system's picker rejects a call while it is open.
  services.filePicker.pickTextFile
    .mockResolvedValueOnce({name: 'words.csv', text: '苹果,алим'})
    .mockRejectedValue(new Error('document picking in progress'));
  fireEvent.press(await screen.findByRole('tab', {name: /Багц$/}));
  await pressButton(new RegExp(wordStrings.importList));
  await pressButton(/Файл сонгох/, {pressCount: 2});
  expect(await screen.findByText('1 үг оруулах')).toBeOnTheScreen();
});
