import { useAppSelector } from "../../redux/hooks";
import type { QueuedUpload } from "../../redux/queue/QueuedRequest";
import { selectUploads } from "../../redux/queue/queueSelectors";

export function useQueuedPortraits(employeeId: string): QueuedUpload[] {
  return useAppSelector(selectUploads).filter(
    ({ kind, ownerId }) => kind === "portrait" && ownerId === employeeId,
  );
}
