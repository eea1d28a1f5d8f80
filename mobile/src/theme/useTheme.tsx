import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type ColorName, type HexColor, type Theme } from './tokens';

const SchemeContext = createContext<Theme['scheme'] | null>(null);

interface ThemeProviderProps {
  /** Left out, it is that of a provider further out, or else the phone's, also as that changes. */
  scheme?: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const outerScheme = use(SchemeContext);

  return <SchemeContext value={scheme ?? outerScheme ?? phoneScheme}>{children}</SchemeContext>;
}

export function useTheme(): Theme {
  return themes[use(SchemeContext) ?? 'light'];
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
