import Add from "iconsax-react-nativejs/dist/esm/Add";
import People from "iconsax-react-nativejs/dist/esm/People";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Group } from "../../../api/generated";
import { useGroupList } from "../../../api/lists/groups";
import { Badge } from "../../../components/Badge";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { RowCard } from "../../../components/RowGroup";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Sheet } from "../../../components/sheets/Sheet";
import { EmptyState } from "../../../components/states/EmptyState";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { GroupForm } from "./GroupForm";

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const groupList = useGroupList();
  const sheet = useDisclosure();
  const [editedGroup, setEditedGroup] = useState<Group>();

  function openEditor(group?: Group): void {
    setEditedGroup(group);
    sheet.open();
  }

  const addAction = { label: t("people.groups.add"), onPress: (): void => openEditor() };

  return (
    <>
      <ListScreen
        title={t("people.groups.title")}
        subtitle={t("people.groups.subtitle")}
        actions={<IconButton icon={Add} variant="primary" {...addAction} />}
        list={groupList}
        skeleton={{ rowCount: 3 }}
        renderItem={(group) => (
          <RowCard
            title={group.name}
            subtitle={t("people.employeeCount", { count: group.employeeCount })}
            leading={<IconTile icon={People} tone={group.active ? "accent" : "neutral"} />}
            trailing={!group.active && <Badge label={t("people.statuses.disabled")} />}
            onPress={() => openEditor(group)}
          />
        )}
        emptyState={
          <EmptyState
            icon={People}
            title={t("people.groups.emptyTitle")}
            message={t("people.groups.emptyMessage")}
            action={addAction}
          />
        }
      />
      <Sheet control={sheet} title={editedGroup?.name ?? t("people.groups.add")}>
        <GroupForm group={editedGroup} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}
