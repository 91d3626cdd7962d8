import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import UserTick from "iconsax-react-nativejs/dist/esm/UserTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessOverride, useRevokeAccessOverrideMutation } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { Portrait } from "../../../components/Portrait";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Section } from "../../../components/Section";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { WrapRow } from "../../../components/WrapRow";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { formatBookingTime } from "../../../utils/formatBookingTime";
import { joinDetails } from "../../../utils/text";

export function AccessOverrideSection({
  overrides,
}: {
  overrides: AccessOverride[];
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t("desk.override.current")}>
      <RowGroup>
        {overrides.map((override) => (
          <AccessOverrideRow key={override.id} override={override} />
        ))}
        {overrides.length === 0 && (
          <Row
            title={t("desk.override.emptyTitle")}
            subtitle={t("desk.override.emptyMessage")}
            leading={<IconTile icon={Timer1} />}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function AccessOverrideRow({ override }: { override: AccessOverride }): ReactElement {
  const { t } = useTranslation();
  const timezone = useFacilityTimezone();
  const revokeSheet = useDisclosure();
  const [revokeAccessOverride] = useRevokeAccessOverrideMutation();
  const { id, employeeName: name, portraitId, locationName, reason, createdByName } = override;

  return (
    <>
      <Row
        title={name}
        subtitle={joinDetails(locationName, reason)}
        leading={<Portrait name={name} portraitId={portraitId} />}
        trailing={
          <IconButton
            icon={Trash}
            variant="accent"
            label={t("desk.override.revokeFor", { name })}
            onPress={revokeSheet.open}
          />
        }
      >
        <WrapRow>
          <Badge tone="success" icon={Timer1} label={formatBookingTime(override, timezone)} />
          <Badge icon={UserTick} label={createdByName} />
        </WrapRow>
      </Row>
      <ConfirmSheet
        control={revokeSheet}
        title={t("desk.override.revokeTitle")}
        message={t("desk.override.revokeMessage", { name })}
        confirmLabel={t("desk.override.revoke")}
        onConfirm={() => revokeAccessOverride({ id }).unwrap()}
      />
    </>
  );
}
