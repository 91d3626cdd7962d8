import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { useAppSelector } from "../redux/hooks";
import { selectAppearance } from "../redux/preferencesSlice";
import { darkTheme, lightTheme, ThemeContext } from "../theme/theme";

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;

  // Native pickers and the keyboard follow this override.
  useEffect(() => {
    if (Platform.OS !== "web")
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return <ThemeContext value={scheme === "dark" ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
