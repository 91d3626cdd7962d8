import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { Touchable } from "../Touchable";

interface ClearButtonProps {
  fieldLabel: string;
  onPress: () => void;
}

export function ClearButton({ fieldLabel, onPress }: ClearButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("common.clearField", { label: fieldLabel })}
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon icon={CloseCircle} color="textSecondary" isFilled />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.gap,
  },
});
