import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Columns";

interface DecisionButtonsProps {
  hint?: string;
  isApproveDisabled: boolean;
  /** A decision without a handler has no button. */
  onApprove?: () => unknown;
  onReject?: () => unknown;
}

export function DecisionButtons({
  hint,
  isApproveDisabled,
  onApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {hint ? (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {hint}
        </AppText>
      ) : null}
      <Columns weights={[2, 3]}>
        {onReject && (
          <Button label={t("approvals.review.reject")} variant="dangerTint" onPress={onReject} />
        )}
        {onApprove && (
          <Button
            label={t("approvals.review.approve")}
            variant="success"
            icon={TickCircle}
            isDisabled={isApproveDisabled}
            onPress={onApprove}
          />
        )}
      </Columns>
    </>
  );
}
