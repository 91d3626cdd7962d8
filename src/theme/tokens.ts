import type { TextStyle } from "react-native";

export const spacing = { tight: 4, small: 8, gap: 10, medium: 12, card: 16, gutter: 20, large: 28 };

export const radius = { iconTile: 12, control: 16, card: 22, sheet: 28, round: 999 };

export const sizes = {
  iconTile: 38,
  touchTarget: 44,
  field: 52,
  button: 56,
  tabBar: 62,
  rail: 88,
  contentMaxWidth: 720,
  /** Below this window width some text is smaller. */
  narrowBreakpoint: 360,
  /** From this window width the tab bar becomes a rail and screens may use two panes. */
  wideBreakpoint: 768,
};

export const fonts = {
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  name: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, fontVariant: ["tabular-nums"] },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, textTransform: "uppercase" },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
