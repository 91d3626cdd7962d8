import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type RequirementStatus, useGetDocumentRequirementsQuery } from "../../api/generated";
import { RequirementRow } from "../../components/documents/RequirementRow";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { useMembership } from "../../hooks/useMembership";

const ACTIONABLE_STATUSES: RequirementStatus[] = ["missing", "rejected", "expired"];

/** The company documents that a facility is waiting for. Renders nothing when there are none. */
export function CompanyRequirements({ facilityId }: { facilityId: string }): ReactElement | null {
  const { t } = useTranslation();
  const owner = { ownerType: "vendor", ownerId: useMembership().organizationId } as const;
  const facility = useGetDocumentRequirementsQuery(owner).currentData?.facilities.find(
    (candidate) => candidate.facilityId === facilityId,
  );
  if (!facility) return null;

  const requirements = facility.requirements.filter(({ status }) =>
    ACTIONABLE_STATUSES.includes(status),
  );
  if (requirements.length === 0) return null;

  return (
    <Section title={t("vendorHome.neededDocuments", { facilityName: facility.facilityName })}>
      <RowGroup>
        {requirements.map((requirement) => (
          <RequirementRow
            key={requirement.type}
            owner={owner}
            facility={facility}
            requirement={requirement}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
