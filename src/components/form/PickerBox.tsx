import ArrowDown2 from "iconsax-react-nativejs/dist/esm/ArrowDown2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";
import { InputBox, type InputBoxProps } from "./InputBox";

interface PickerBoxProps extends InputBoxProps {
  /** The current value as text; empty when nothing is picked. */
  text: string;
  placeholder?: string;
}

/** Displays the value of a field that is picked instead of typed. `children` replace the arrow. */
export function PickerBox({
  text,
  placeholder,
  children,
  ...boxProps
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox {...boxProps}>
      <AppText color={text ? "text" : "textSecondary"} numberOfLines={2} style={styles.text}>
        {text || (placeholder ?? t("common.select"))}
      </AppText>
      {children ?? <AppIcon icon={ArrowDown2} color="textSecondary" size={16} />}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.small, fontSize: 16 },
});
