import { type ReactElement, useState } from "react";
import type { Employee, Readiness, Visit } from "../../api/generated";
import { UploadQueueList } from "../../components/documents/UploadQueueList";
import { ExpiryWarnings } from "../../components/expiry/ExpiryWarnings";
import { CheckInButton } from "./CheckInButton";
import { CredentialsSection } from "./CredentialsSection";
import { findMainSite } from "./findMainSite";
import { FirstRunCard } from "./FirstRunCard";
import { OtherSitesSection } from "./OtherSitesSection";
import { PastVisitsSection } from "./PastVisitsSection";
import { ReadinessCard } from "./ReadinessCard";

interface HomeContentProps {
  employee: Employee;
  sites: Readiness[];
  openVisits: Visit[];
  pastVisits: Visit[];
}

export function HomeContent({
  employee,
  sites,
  openVisits,
  pastVisits,
}: HomeContentProps): ReactElement {
  const [selectedFacilityId, setSelectedFacilityId] = useState<string>();
  const [lastVisit] = pastVisits;
  const hasOpenVisit = openVisits.length > 0;
  const isFirstRun = sites.length === 0 && !hasOpenVisit;

  const selectedSite = sites.find(({ facilityId }) => facilityId === selectedFacilityId);
  const mainSite = hasOpenVisit
    ? undefined
    : (selectedSite ?? findMainSite(sites, lastVisit?.facilityId));
  const otherSites = sites.filter(
    (site) =>
      site !== mainSite && !openVisits.some((visit) => visit.facilityId === site.facilityId),
  );

  return (
    <>
      {isFirstRun && <FirstRunCard employee={employee} />}
      {mainSite && <ReadinessCard readiness={mainSite} lastLocationId={lastVisit?.locationId} />}
      <UploadQueueList />
      {isFirstRun && <CheckInButton variant="surface" />}
      <ExpiryWarnings />
      <OtherSitesSection sites={otherSites} onSelect={mainSite && setSelectedFacilityId} />
      {!isFirstRun && <CredentialsSection employee={employee} />}
      <PastVisitsSection visits={pastVisits} />
    </>
  );
}
