import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme/tokens";

/** The space that the floating tab bar or the rail covers, in addition to the safe area. */
export const NavigationInsetsContext = createContext({ left: 0, bottom: 0 });

/** The padding that keeps the end of scrolling content clear of the tab bar and home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + useContext(NavigationInsetsContext).bottom + spacing.gutter;
}
