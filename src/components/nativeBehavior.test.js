import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {showToast, useUiStore} from '../store/uiStore';
import ThemeProvider from '../theme/ThemeProvider';
import Dialog from './Dialog';
import TextField from './TextField';
import Toast from './Toast';

jest.useFakeTimers();

const INSETS = {top: 44, right: 0, bottom: 34, left: 0};
const KEYBOARD_INSET = 300;
const REPORTED_HEIGHT = Platform.select({
  android: KEYBOARD_INSET,
  ios: KEYBOARD_INSET + INSETS.bottom,
});

const Providers = ({children}) => (
  <SafeAreaInsetsContext value={INSETS}>
    <ThemeProvider>{children}</ThemeProvider>
  </SafeAreaInsetsContext>
);

const renderComponent = async element => {
  render(element, {wrapper: Providers});
  await act(async () => {});
};

const emitKeyboardEvent = name =>
  act(() => {
    DeviceEventEmitter.emit(name, {endCoordinates: {height: REPORTED_HEIGHT}});
  });

const getToastOffset = () =>
  StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle)
    .bottom;

beforeEach(() => {
  useUiStore.setState(useUiStore.getInitialState());
  emitKeyboardEvent('keyboardDidHide');
});

test('a dialog stays above a keyboard that was already open', async () => {
  await renderComponent(<Toast />);
  emitKeyboardEvent('keyboardDidShow');
  await renderComponent(<Dialog title="Гарах уу?" />);
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({
    paddingBottom: KEYBOARD_INSET,
  });
});

test('a dialog returns to the centre when the keyboard closes', async () => {
  await renderComponent(<Dialog title="Гарах уу?" />);
  emitKeyboardEvent('keyboardDidShow');
  emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({paddingBottom: 0});
});

test("a dialog's backdrop has a Mongolian accessibility label", async () => {
  await renderComponent(<Dialog title="Гарах уу?" />);
  expect(screen.getByLabelText('Цонхыг хаах')).toBeOnTheScreen();
});

test('a toast moves above the keyboard', async () => {
  showToast('Хадгалж чадсангүй.');
  await renderComponent(<Toast />);
  const initialOffset = getToastOffset();
  emitKeyboardEvent('keyboardDidShow');
  expect(getToastOffset()).toBe(initialOffset + KEYBOARD_INSET);
});

test("the keyboard follows the app's theme instead of the system's", async () => {
  useUiStore.setState({themePreference: 'dark'});
  await renderComponent(<TextField label="Нэр" />);
  expect(screen.getByLabelText('Нэр')).toHaveProp('keyboardAppearance', 'dark');
});
