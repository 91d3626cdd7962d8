import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/tokens";

export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width < sizes.narrowBreakpoint;
}
