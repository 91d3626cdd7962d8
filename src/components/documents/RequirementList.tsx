import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type FacilityRequirements,
  type GetDocumentRequirementsApiArg as Owner,
  useGetDocumentRequirementsQuery,
} from "../../api/generated";
import { getErrorMessage } from "../../api/getErrorMessage";
import { getVisibleData } from "../../api/QueryResult";
import { Banner } from "../Banner";
import { ProgressRing } from "../ProgressRing";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { Skeleton } from "../states/Skeleton";
import { RequirementRow } from "./RequirementRow";

/** A section with one card per facility. Renders nothing when no facility requires a document. */
export function RequirementList({ ownerType, ownerId }: Owner): ReactElement | null {
  const { t } = useTranslation();
  const owner = { ownerType, ownerId };
  const query = useGetDocumentRequirementsQuery(owner);
  const facilities = getVisibleData(query)?.facilities.filter(
    ({ requirements }) => requirements.length > 0,
  );
  if (facilities?.length === 0) return null;

  const unloadedState = query.error ? (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={{ label: t("common.tryAgain"), onPress: query.refetch }}
    />
  ) : (
    <Skeleton rowCount={1} />
  );

  return (
    <Section title={t("documents.requirements.title")}>
      {facilities?.map((facility) => (
        <FacilityCard key={facility.facilityId} owner={owner} facility={facility} />
      )) ?? unloadedState}
    </Section>
  );
}

function FacilityCard({
  owner,
  facility,
}: {
  owner: Owner;
  facility: FacilityRequirements;
}): ReactElement {
  const { t } = useTranslation();
  const totalCount = facility.requirements.length;
  const unmetRequirements = facility.requirements.filter(({ status }) => status !== "valid");
  const unmetCount = unmetRequirements.length;

  return (
    <RowGroup>
      <Row
        title={facility.facilityName}
        subtitle={
          unmetCount > 0
            ? t("documents.requirements.unmet", { count: unmetCount })
            : t("documents.requirements.complete")
        }
        leading={
          <ProgressRing
            size={52}
            completedCount={totalCount - unmetCount}
            totalCount={totalCount}
            color={unmetCount > 0 ? "accent" : "success"}
          />
        }
      />
      {unmetRequirements.map((requirement) => (
        <RequirementRow
          key={requirement.type}
          owner={owner}
          facility={facility}
          requirement={requirement}
        />
      ))}
    </RowGroup>
  );
}
