import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../theme/theme";

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.brand} />
      <G fill="none" stroke={colors.onFill} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M18 49V29a14 14 0 0 1 28 0v20" strokeWidth={5} />
        <Path d="M26 35l4.5 4.5L38.5 31" strokeWidth={4.5} />
      </G>
    </Svg>
  );
}
