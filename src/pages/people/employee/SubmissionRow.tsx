import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import UserMinus from "iconsax-react-nativejs/dist/esm/UserMinus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type Employee,
  useSubmitEmployeeMutation,
  useWithdrawEmployeeMutation,
  type VendorFacility,
} from "../../../api/generated";
import { Button } from "../../../components/Button";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { showSuccessToast } from "../../../services/toast";
import { FacilityStatusRow } from "./FacilityStatusRow";

interface SubmissionRowProps {
  employee: Employee;
  facility: VendorFacility;
}

/** The employee's status at one of the vendor's facilities, with Submit or Withdraw. */
export function SubmissionRow({ employee, facility }: SubmissionRowProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const withdrawSheet = useDisclosure();
  const [submitEmployee] = useSubmitEmployeeMutation();
  const [withdrawEmployee] = useWithdrawEmployeeMutation();
  const { facilityId, name: facilityName } = facility;
  const request = { id: employee.id, body: { facilityId } };
  const submission = employee.facilities?.find((candidate) => candidate.facilityId === facilityId);
  const blocker = findSubmissionBlocker(employee, facility);

  async function handleSubmit(): Promise<void> {
    await submitEmployee(request).unwrap();
    showSuccessToast(t("people.submission.submitted", { facilityName }));
  }

  if (!submission) {
    return (
      <Row
        title={facilityName}
        subtitle={
          blocker ? t(`people.submission.blockers.${blocker}`) : t("people.statuses.invited")
        }
        leading={<IconTile icon={Buildings2} tone="neutral" />}
        trailing={
          <Button
            label={t("people.submission.submit")}
            isCompact
            isDisabled={blocker !== null}
            onPress={handleSubmit}
          />
        }
      />
    );
  }

  const resubmitItem = {
    icon: Send2,
    label: t("people.submission.resubmit"),
    description: t("people.submission.resubmitHint"),
    onPress: handleSubmit,
  };
  const withdrawItem = {
    icon: UserMinus,
    label: t("people.submission.withdraw"),
    description: t("people.submission.withdrawHint"),
    isDestructive: true,
    onPress: withdrawSheet.open,
  };
  const canResubmit = submission.status === "rejected" && !blocker;

  return (
    <>
      <FacilityStatusRow facility={submission} onPress={menu.open} />
      <MenuSheet
        control={menu}
        title={facilityName}
        items={canResubmit ? [resubmitItem, withdrawItem] : [withdrawItem]}
      />
      <ConfirmSheet
        control={withdrawSheet}
        title={t("people.submission.withdrawTitle", { facilityName })}
        message={t("people.submission.withdrawMessage", { fullName: employee.fullName })}
        confirmLabel={t("people.submission.withdraw")}
        onConfirm={() => withdrawEmployee(request).unwrap()}
      />
    </>
  );
}

function findSubmissionBlocker(
  employee: Employee,
  facility: VendorFacility,
): "denied" | "disabled" | "portrait" | null {
  if (facility.status === "denied") return "denied";
  if (employee.status === "disabled") return "disabled";
  return employee.portraitId ? null : "portrait";
}
