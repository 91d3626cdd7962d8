import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { VisitRow } from "./VisitRow";

export function PastVisitsSection({ visits }: { visits: Visit[] }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (visits.length === 0) return null;

  return (
    <Section
      title={t("checkIn.history.title")}
      action={{ label: t("common.seeAll"), onPress: () => navigate("VisitHistory") }}
    >
      <RowGroup>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
    </Section>
  );
}
