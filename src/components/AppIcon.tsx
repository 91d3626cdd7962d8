import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "../theme/palettes";
import { useTheme } from "../theme/theme";

interface AppIconProps {
  icon: Icon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function AppIcon({
  icon: IconComponent,
  size = 20,
  color = "text",
  isFilled,
}: AppIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} variant={isFilled ? "Bold" : "Linear"} />
    </View>
  );
}
