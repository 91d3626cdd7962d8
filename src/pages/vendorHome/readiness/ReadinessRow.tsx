import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessFailure, Readiness } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Portrait } from "../../../components/Portrait";
import { FailureList } from "../../../components/readiness/FailureList";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import {
  describeReadiness,
  getReadinessStatus,
  listCredentialFailures,
  READINESS_TONES,
} from "../../../utils/describeReadiness";

export function ReadinessRow({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employeeId, employeeName, portraitId } = readiness;
  const status = getReadinessStatus(readiness);
  const failures = listCredentialFailures(readiness.failures).filter(
    (failure) => !isCompanyFailure(failure),
  );

  return (
    <RowGroup>
      <Row
        title={employeeName}
        subtitle={failures.length === 0 ? describeReadiness(readiness) : null}
        leading={<Portrait name={employeeName} portraitId={portraitId} />}
        trailing={
          <Badge
            label={t(`vendorHome.readiness.statuses.${status}`)}
            tone={READINESS_TONES[status]}
          />
        }
        hasChevron={false}
        onPress={() => navigation.navigate("EmployeeDetail", { employeeId })}
      />
      {failures.length > 0 && <FailureList subject={{ ...readiness, failures }} isPlain />}
    </RowGroup>
  );
}

/** True for a failure that every employee of the vendor has at that facility. */
function isCompanyFailure({ code, ownerType }: AccessFailure): boolean {
  return ownerType === "vendor" || code.startsWith("vendor_");
}
