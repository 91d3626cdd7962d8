import { createContext, useContext } from "react";
import { darkPalette, lightPalette, type Palette } from "./palettes";

interface Theme {
  isDark: boolean;
  colors: Palette;
  backgroundGradient: { color: string; topOpacity: number; bottomOpacity: number };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightPalette,
  backgroundGradient: { color: "#F3B07A", topOpacity: 0.4, bottomOpacity: 0.2 },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkPalette,
  backgroundGradient: { color: "#C86800", topOpacity: 0.26, bottomOpacity: 0.2 },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
