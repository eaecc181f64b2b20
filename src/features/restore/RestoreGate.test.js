import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';

jest.mock('../../sync/syncDatabase', () => ({
  ...jest.requireActual('../../sync/syncDatabase'),
  getQueueStatus: () => Promise.reject(new Error('injected read failure')),
}));

test('Home opens when the sync state cannot be read', async () => {
  await renderApp();
  expect(await screen.findByText('Давтаж эхлэх')).toBeOnTheScreen();
});
