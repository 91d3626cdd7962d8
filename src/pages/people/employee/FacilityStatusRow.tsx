import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EmployeeFacility } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { EmployeeStatusBadge } from "../../../components/employees/EmployeeStatusBadge";
import { IconTile } from "../../../components/IconTile";
import { Row, type RowProps } from "../../../components/Row";
import { spacing } from "../../../theme/tokens";

interface FacilityStatusRowProps extends Pick<RowProps, "onPress"> {
  facility: EmployeeFacility;
}

export function FacilityStatusRow({ facility, onPress }: FacilityStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, status, reason } = facility;

  return (
    <>
      <Row
        title={name}
        leading={<IconTile icon={Buildings2} />}
        trailing={<EmployeeStatusBadge status={status} />}
        onPress={onPress}
      />
      {reason ? (
        <View style={styles.reason}>
          <Banner tone="danger" title={t("people.rejectionReason")} message={reason} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingBottom: spacing.medium },
});
