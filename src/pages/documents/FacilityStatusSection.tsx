import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Document, useGetDocumentRequirementsQuery } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { ShareDocumentButton } from "../../components/documents/ShareDocumentButton";
import { statusTones } from "../../components/documents/statusTones";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { NoFacilityCard } from "./NoFacilityCard";

/** Each facility's decision, and a Share button for each facility that lacks the document. */
export function FacilityStatusSection({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { id, type, ownerType, ownerId, reviews } = document;
  const { facilities = [] } =
    useGetDocumentRequirementsQuery({ ownerType, ownerId }).currentData ?? {};
  const unsharedFacilities = facilities.filter(
    ({ facilityId }) => !reviews.some((review) => review.facilityId === facilityId),
  );
  if (reviews.length === 0 && facilities.length === 0)
    return <NoFacilityCard ownerType={ownerType} />;

  return (
    <Section title={t("documents.detail.statuses")}>
      <RowGroup>
        {reviews.map(({ facilityId, facilityName, validity, reason }) => (
          <Row
            key={facilityId}
            title={facilityName}
            subtitle={reason}
            leading={<IconTile icon={Buildings2} />}
            trailing={
              <Badge label={t(`documents.validity.${validity}`)} tone={statusTones[validity]} />
            }
          />
        ))}
        {unsharedFacilities.map((facility) => (
          <Row
            key={facility.facilityId}
            title={facility.facilityName}
            subtitle={t("documents.notShared")}
            leading={<IconTile icon={Buildings2} tone="neutral" />}
            trailing={<ShareDocumentButton documentId={id} type={type} facility={facility} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
