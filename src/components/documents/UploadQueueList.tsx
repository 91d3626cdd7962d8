import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../hooks/useMembership";
import { useAppSelector } from "../../redux/hooks";
import { selectUploads } from "../../redux/queue/queueSelectors";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { UploadRow } from "./UploadRow";

/** A section with the membership's unfinished uploads. Renders nothing when there are none. */
export function UploadQueueList({ ownerId }: { ownerId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const membership = useMembership();
  const uploads = useAppSelector(selectUploads).filter(
    (upload) => upload.membershipId === membership.id && (!ownerId || upload.ownerId === ownerId),
  );
  if (uploads.length === 0) return null;

  return (
    <Section title={t("documents.queue.title")}>
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </RowGroup>
    </Section>
  );
}
