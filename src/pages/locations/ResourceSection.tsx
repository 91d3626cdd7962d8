import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location, Resource } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { resourceIcons } from "../../components/resourceIcons";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { Sheet } from "../../components/sheets/Sheet";
import { EmptyState } from "../../components/states/EmptyState";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsUnlimitedAdmin } from "../../hooks/useMembership";
import { ResourceForm } from "./ResourceForm";

export function ResourceSection({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useIsUnlimitedAdmin();
  const addSheet = useDisclosure();

  return (
    <Section
      title={t("locations.detail.resources")}
      action={canEdit ? { label: t("common.add"), onPress: addSheet.open } : undefined}
    >
      {location.resources.length > 0 ? (
        <RowGroup>
          {location.resources.map((resource) => (
            <ResourceRow key={resource.id} resource={resource} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon={resourceIcons.dock}
          title={t("locations.detail.noResourcesTitle")}
          message={t("locations.detail.noResourcesMessage")}
          action={
            canEdit ? { label: t("locations.resource.add"), onPress: addSheet.open } : undefined
          }
        />
      )}
      <Sheet control={addSheet} title={t("locations.resource.add")} subtitle={location.name}>
        <ResourceForm locationId={location.id} onSaved={addSheet.close} />
      </Sheet>
    </Section>
  );
}

function ResourceRow({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useIsUnlimitedAdmin();
  const editSheet = useDisclosure();
  const kindName = t(`resourceKinds.${resource.kind}`);

  return (
    <>
      <Row
        title={resource.label}
        subtitle={kindName}
        leading={
          <IconTile
            icon={resourceIcons[resource.kind]}
            tone={resource.active ? "accent" : "neutral"}
          />
        }
        trailing={!resource.active && <Badge label={t("locations.inactive")} />}
        onPress={canEdit ? editSheet.open : undefined}
      />
      <Sheet control={editSheet} title={resource.label} subtitle={kindName}>
        <ResourceForm
          locationId={resource.locationId}
          resource={resource}
          onSaved={editSheet.close}
        />
      </Sheet>
    </>
  );
}
