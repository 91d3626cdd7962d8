import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetFacilityQuery } from "../../api/generated";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { Section } from "../../components/Section";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsUnlimitedAdmin, useMembership } from "../../hooks/useMembership";
import { DocumentRulesCard } from "./DocumentRulesCard";
import { FacilityCard } from "./FacilityCard";
import { SettingsLinks } from "./SettingsLinks";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useIsUnlimitedAdmin();
  const facilityQuery = useGetFacilityQuery({ id: useMembership().organizationId });
  const editRulesAction = {
    label: t("common.edit"),
    onPress: (): void => navigation.navigate("DocumentRules"),
  };

  return (
    <ScrollScreen
      title={t("settings.title")}
      subtitle={t("settings.subtitle")}
      onRefresh={facilityQuery.refetch}
    >
      <FacilityCard />
      <SettingsLinks />
      <Section title={t("settings.rules.title")} action={canEdit ? editRulesAction : undefined}>
        <QueryContent query={facilityQuery} skeleton={{ cardHeights: [240] }}>
          {(facility) => <DocumentRulesCard facility={facility} />}
        </QueryContent>
      </Section>
    </ScrollScreen>
  );
}
