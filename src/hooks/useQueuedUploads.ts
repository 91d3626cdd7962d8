import { useAppSelector } from "../redux/hooks";
import type { DocumentFields, QueuedUpload } from "../redux/queue/QueuedRequest";
import { selectUploads } from "../redux/queue/queueSelectors";

export function useQueuedPortraits(employeeId: string): QueuedUpload[] {
  return useAppSelector(selectUploads).filter(
    ({ kind, ownerId }) => kind === "portrait" && ownerId === employeeId,
  );
}

/** The owner's documents that are waiting to be uploaded, without those that the server refused. */
export function useQueuedDocuments(ownerId: string | undefined): DocumentFields[] {
  return useAppSelector(selectUploads)
    .filter((upload) => upload.kind === "document")
    .filter((upload) => upload.ownerId === ownerId && !upload.error)
    .map(({ fields }) => fields);
}
