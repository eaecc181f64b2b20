import {act, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../test/renderApp';

test("a tapped reminder replaces an earlier review's summary with a new review", async () => {
  const {services} = await renderApp();
  await pressButton('Давтаж эхлэх');
  await pressButton('Хариуг харах');
  await pressButton(/^Сайн/);
  await screen.findByText('1 / 10');
  await pressButton('Хаах');
  await screen.findByText('Сайн байна!');
  act(() => services.push.tapReminder());
  expect(await screen.findByText('0 / 9')).toBeOnTheScreen();
});
