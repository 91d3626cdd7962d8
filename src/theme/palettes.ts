export const lightPalette = {
  background: "#F2F2F7",
  surface: "#FFFFFF",
  input: "#F3F1EC",
  border: "#E7E5E4",
  text: "#1C1917",
  textSecondary: "#635C57",
  heading: "#4E3629",
  primary: "#524646",
  onPrimary: "#FFFFFF",
  tabBar: "#524646",
  /** For graphics and the focus ring; its contrast is too low for text. */
  accent: "#EA7600",
  accentText: "#A34F00",
  accentTint: "#FCEFE0",
  success: "#047857",
  successTint: "#E3F7EE",
  warning: "#8A5A00",
  warningTint: "#FEF3C7",
  danger: "#BE123C",
  dangerTint: "#FFE9EC",
  brand: "#EA7600",
  successFill: "#047857",
  successFillDark: "#064E3B",
  dangerFill: "#BE123C",
  /** Text and icons on `tabBar`, `successFill` and `dangerFill`. */
  onFill: "#FFFFFF",
  onFillSecondary: "#DDD8D5",
  fillHighlight: "rgba(255, 255, 255, 0.18)",
  scrim: "rgba(0, 0, 0, 0.55)",
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  background: "#141210",
  surface: "#1F1C1A",
  input: "#2A2623",
  border: "#3F3A36",
  text: "#FAFAF9",
  textSecondary: "#A8A29E",
  heading: "#F5F0EB",
  primary: "#F5F0EB",
  onPrimary: "#1C1917",
  tabBar: "#332E2B",
  accent: "#F08A24",
  accentText: "#FDBA74",
  accentTint: "#43290F",
  success: "#34D399",
  successTint: "#173129",
  warning: "#FBBF24",
  warningTint: "#3B2D12",
  danger: "#FDA4AF",
  dangerTint: "#431C23",
};

export type Tone = "accent" | "success" | "warning" | "danger" | "neutral";

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: "accentText", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  neutral: { foreground: "textSecondary", background: "input" },
};
