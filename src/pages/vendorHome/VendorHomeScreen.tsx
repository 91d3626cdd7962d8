import { useNavigation } from "@react-navigation/native";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { api, useListReadinessTotalsQuery, type Vendor } from "../../api/generated";
import { useOwnerDocumentList } from "../../api/lists/documents";
import { combineQueries } from "../../api/QueryResult";
import { UploadQueueList } from "../../components/documents/UploadQueueList";
import { ExpiryWarnings } from "../../components/expiry/ExpiryWarnings";
import { IconTile } from "../../components/IconTile";
import { InviteCodeCard } from "../../components/InviteCodeCard";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { Section } from "../../components/Section";
import { QueryContent } from "../../components/states/QueryContent";
import { useMembership } from "../../hooks/useMembership";
import { useOwnVendorQuery } from "../../hooks/useOwnVendorQuery";
import { useQueuedDocuments } from "../../hooks/useQueuedUploads";
import { useAppDispatch } from "../../redux/hooks";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { CompanyRequirements } from "./CompanyRequirements";
import { FacilitySection } from "./FacilitySection";
import { VendorSetup } from "./VendorSetup";

export function VendorHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { organizationId, organizationName } = useMembership();
  const vendorQuery = useOwnVendorQuery();
  const totalsQuery = useListReadinessTotalsQuery({});
  const documentList = useOwnerDocumentList(organizationId);
  const query = combineQueries(combineQueries(vendorQuery, totalsQuery), documentList);
  const queuedDocuments = useQueuedDocuments(organizationId);
  const hasDocuments = Boolean(documentList.currentData?.length) || queuedDocuments.length > 0;

  function describeVendor({ facilities = [], employeeCount }: Vendor): string {
    return joinDetails(
      t("vendorHome.facilityCount", { count: facilities.length }),
      t("people.employeeCount", { count: employeeCount }),
    );
  }

  return (
    <ScrollScreen
      title={organizationName}
      subtitle={vendorQuery.currentData && describeVendor(vendorQuery.currentData)}
      leading={<CompanyTile name={organizationName} />}
      onRefresh={() => {
        // The expiry warnings have a query of their own.
        dispatch(api.util.invalidateTags(["document"]));
        return query.refetch();
      }}
    >
      <QueryContent query={query} skeleton={{ cardHeights: [130, 170], rowCount: 2 }}>
        {([[vendor, { items: totals }]]) => (
          <>
            <ExpiryWarnings />
            <UploadQueueList />
            <VendorSetup vendor={vendor} totals={totals} hasDocuments={hasDocuments} />
            {/* The checklist asks for the first document, and a lock's banner for its renewal. */}
            {hasDocuments &&
              vendor.facilities
                ?.filter(({ status }) => status === "pending" || status === "approved")
                .map(({ facilityId }) => (
                  <CompanyRequirements key={facilityId} facilityId={facilityId} />
                ))}
            <FacilitySection facilities={vendor.facilities ?? []} totals={totals} />
            {vendor.inviteCode && (
              <Section title={t("vendorHome.inviteCode")}>
                <InviteCodeCard
                  inviteCode={vendor.inviteCode}
                  hint={t("vendorHome.inviteCodeHint")}
                  buildShareMessage={(code) =>
                    t("vendorHome.inviteMessage", { code, vendorName: vendor.name })
                  }
                />
              </Section>
            )}
            <Section title={t("vendorHome.company")}>
              <RowGroup>
                <Row
                  title={t("vendorHome.visits")}
                  subtitle={t("vendorHome.visitsHint")}
                  leading={<IconTile icon={Clock} />}
                  onPress={() => navigation.navigate("VisitHistory")}
                />
                <Row
                  title={t("vendorHome.profile")}
                  subtitle={t("vendorHome.profileHint")}
                  leading={<IconTile icon={Briefcase} />}
                  onPress={() => navigation.navigate("CompanyProfile")}
                />
              </RowGroup>
            </Section>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function CompanyTile({ name }: { name: string }): ReactElement {
  const { colors } = useTheme();
  const tileStyle = { borderRadius: radius.control, backgroundColor: colors.surface };
  return <Portrait name={name} size={48} style={tileStyle} />;
}
