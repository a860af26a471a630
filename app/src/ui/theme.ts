import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { THEMES, type Theme } from './tokens';

/** Import each icon by its own path, such as `lucide-react-native/icons/check`: Metro does not tree-shake. */
export type Icon = LucideIcon;

export const ThemeContext = createContext<Theme>(THEMES.everyday);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useWide(): boolean {
  return useWindowDimensions().width >= 900;
}
