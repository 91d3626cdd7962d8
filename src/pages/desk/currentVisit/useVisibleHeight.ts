import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomPadding } from "../../../components/screen/navigationInsets";
import { spacing } from "../../../theme/tokens";

const HEADER_HEIGHT = 78;

/** The height that a card can have between the header and the tab bar. */
export function useVisibleHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT * fontScale;
  const bottom = height - useBottomPadding() + spacing.gap;
  return bottom - top;
}
