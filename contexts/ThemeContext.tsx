import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { type Palette, palettes } from '@/theme/palettes';
import { useRuntime } from './RuntimeContext';
import { useObservable } from './use-observable';

const ThemeContext = createContext(palettes.light);

type StyleFactory<Styles> = (colors: Palette) => Styles;

const styleCache = new Map<Palette, WeakMap<StyleFactory<unknown>, unknown>>();

/** Runs each factory once per palette, however many component instances use it. */
function getCachedStyles<Styles>(colors: Palette, createStyles: StyleFactory<Styles>): Styles {
  const stylesByFactory = styleCache.get(colors) ?? new WeakMap();
  styleCache.set(colors, stylesByFactory);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(colors));
  return stylesByFactory.get(createStyles) as Styles;
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { theme } = useObservable(useRuntime().preferences.settings);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = palettes[theme === 'system' ? systemTheme : theme];
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useTheme(): Palette {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const colors = useTheme();
  return useMemo(() => getCachedStyles(colors, createStyles), [colors, createStyles]);
}
