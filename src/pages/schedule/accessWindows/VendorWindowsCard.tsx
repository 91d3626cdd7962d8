import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { RowGroup } from "../../../components/RowGroup";
import { spacing } from "../../../theme/tokens";
import { AccessWindowRow } from "./AccessWindowRow";
import type { VendorWindows } from "./groupWindowsByVendor";

export function VendorWindowsCard({ id, vendorName, accessWindows }: VendorWindows): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="button"
          color="heading"
          numberOfLines={2}
          style={styles.name}
        >
          {vendorName}
        </AppText>
        <IconButton
          icon={Add}
          label={t("schedule.accessWindows.addForVendor", { vendorName })}
          onPress={() => navigation.navigate("AccessWindowEditor", { vendorId: id })}
        />
      </View>
      {accessWindows.map((accessWindow) => (
        <AccessWindowRow key={accessWindow.id} accessWindow={accessWindow} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.medium,
    paddingVertical: spacing.tight,
  },
  name: { flex: 1 },
});
