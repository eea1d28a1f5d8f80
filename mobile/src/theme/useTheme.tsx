import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type ColorName, type HexColor, type Theme } from './tokens';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Left out, it is the phone's, also when that changes. */
  scheme?: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themes[scheme ?? phoneScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A token's name, or a colour that is worked out already, such as a line's or a tone's. */
export type Paint = ColorName | HexColor;

function isHex(paint: Paint): paint is HexColor {
  return paint.startsWith('#');
}

export function usePaint(paint: Paint): HexColor {
  const { colors } = useTheme();
  return isHex(paint) ? paint : colors[paint];
}

/** `StyleSheet.create` for styles with colours. Gives a hook; each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetOf = (theme: Theme): Styles =>
    (sheets[theme.scheme] ??= StyleSheet.create(stylesOf(theme)));

  return function useStyles(): Styles {
    return sheetOf(useTheme());
  };
}
