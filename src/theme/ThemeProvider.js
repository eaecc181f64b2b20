import {StatusBar} from 'expo-status-bar';
import {useColorScheme} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from 'react-native-paper';
import {useUiStore} from '../store/uiStore';
import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {FONTS} from './fonts';

const createPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  fonts: configureFonts({
    config: {fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0},
  }),
  colors: {
    ...baseTheme.colors,
    ...colors,
    onSurface: colors.heading,
    onSurfaceVariant: colors.muted,
    outlineVariant: colors.outline,
    inverseSurface: colors.heading,
    inverseOnSurface: colors.surface,
    inversePrimary: baseTheme.dark ? LIGHT_COLORS.primary : DARK_COLORS.primary,
  },
});

const THEMES = {
  light: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createPaperTheme(MD3DarkTheme, DARK_COLORS),
};

const ThemeProvider = ({children}) => {
  const systemScheme = useColorScheme();
  const preference = useUiStore(state => state.themePreference);
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
};

export default ThemeProvider;
