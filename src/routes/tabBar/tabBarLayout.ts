import { sizes, spacing } from "../../theme/tokens";
import type { ScreenOptions } from "../ScreenDefinition";

/** The space that each layout covers on a screen. */
export const TAB_BAR_INSETS = {
  floating: { left: 0, bottom: sizes.tabBar + spacing.card },
  rail: { left: sizes.rail + spacing.card, bottom: 0 },
  hidden: { left: 0, bottom: 0 },
};

export function getTabBarLayout(
  visibility: ScreenOptions["tabBar"],
  isWideLayout: boolean,
): keyof typeof TAB_BAR_INSETS {
  if (visibility === "never") return "hidden";
  if (isWideLayout) return "rail";
  return visibility === "always" ? "floating" : "hidden";
}
