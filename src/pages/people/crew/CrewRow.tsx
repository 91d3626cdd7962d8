import { useNavigation } from "@react-navigation/native";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import Stop from "iconsax-react-nativejs/dist/esm/Stop";
import TickSquare from "iconsax-react-nativejs/dist/esm/TickSquare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { Badge } from "../../../components/Badge";
import { Portrait } from "../../../components/Portrait";
import { RowCard } from "../../../components/RowGroup";
import { Touchable } from "../../../components/Touchable";

interface CrewRowProps {
  employee: Employee;
  isSelected: boolean;
  onToggle: () => void;
}

/** A checkbox, or for an employee without a portrait the way to add one. */
export function CrewRow({ employee, isSelected, onToggle }: CrewRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: employeeId, fullName, groupName, portraitId } = employee;
  const portrait = <Portrait name={fullName} portraitId={portraitId} />;

  if (!portraitId) {
    return (
      <RowCard
        title={fullName}
        subtitle={groupName}
        leading={portrait}
        trailing={<Badge icon={Camera} tone="accent" label={t("people.addPortrait")} />}
        hasChevron={false}
        onPress={() => navigation.navigate("PortraitCapture", { employeeId })}
      />
    );
  }

  return (
    <Touchable role="checkbox" aria-label={fullName} aria-checked={isSelected} onPress={onToggle}>
      <RowCard
        title={fullName}
        subtitle={groupName}
        leading={portrait}
        trailing={
          <AppIcon
            icon={isSelected ? TickSquare : Stop}
            color={isSelected ? "accent" : "textSecondary"}
            size={26}
            isFilled={isSelected}
          />
        }
      />
    </Touchable>
  );
}
