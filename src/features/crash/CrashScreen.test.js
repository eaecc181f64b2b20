import {screen} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {pressButton, renderApp, TEST_USER} from '../../../test/renderApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));

const renderWithError = async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  // React cannot render an object as text.
  const app = await renderApp({user: {...TEST_USER, username: {}}});
  await screen.findByText('Уучлаарай, алдаа гарлаа');
  consoleError.mockRestore();
  return app;
};

test('a render error is reported with the user id', async () => {
  const {crashReporter} = (await renderWithError()).services;
  expect(crashReporter.setUserId).toHaveBeenCalledWith(TEST_USER.id);
  expect(crashReporter.recordError).toHaveBeenCalledWith(
    expect.objectContaining({message: expect.stringContaining('React child')}),
  );
});

test('the restart button reloads the app', async () => {
  await renderWithError();
  await pressButton('Дахин эхлүүлэх');
  expect(reloadAppAsync).toHaveBeenCalled();
});
