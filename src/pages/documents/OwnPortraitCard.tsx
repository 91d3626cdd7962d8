import { useNavigation } from "@react-navigation/native";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetEmployeeQuery } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { Portrait } from "../../components/Portrait";
import { RowCard } from "../../components/RowGroup";

const PORTRAIT_SIZE = 52;

export function OwnPortraitCard({ employeeId }: { employeeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: employee } = useGetEmployeeQuery({ id: employeeId });
  if (!employee) return null;

  const { fullName, portraitId } = employee;
  return (
    <RowCard
      title={t(portraitId ? "documents.portrait.own" : "documents.portrait.add")}
      subtitle={t("documents.portrait.purpose")}
      leading={
        portraitId ? (
          <Portrait name={fullName} portraitId={portraitId} size={PORTRAIT_SIZE} />
        ) : (
          <IconTile icon={Camera} size={PORTRAIT_SIZE} />
        )
      }
      onPress={() => navigation.navigate("PortraitCapture", { employeeId })}
    />
  );
}
