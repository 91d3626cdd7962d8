import type { ApiError } from "../../api/ApiError";
import type { UploadDocumentApiArg } from "../../api/generated";
import type { EntityType } from "../../api/listQueries";
import type { PickedFile } from "../../services/filePicker";

export type DocumentFields = Omit<UploadDocumentApiArg["body"], "id" | "file" | "ownerId">;

export type Upload = { ownerId: string; ownerName?: string } & (
  { kind: "document"; fields: DocumentFields } | { kind: "portrait" }
);

/** A request without a file. Its route must be idempotent, because it may arrive more than once. */
export interface JsonRequest {
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  body?: Record<string, unknown>;
  /** The queries of these types are refetched once the server has answered. */
  entityTypes: EntityType[];
}

export interface QueueEntry {
  /** For an upload, also the name of its stored file and the ID of the record that it creates. */
  id: string;
  /** Orders the requests when they are restored from storage. */
  sequenceNumber: number;
  userId: string;
  membershipId: string;
  /** A permanent refusal. The entry is not sent again. */
  error?: ApiError;
}

export type QueuedUpload = QueueEntry & Upload & { file: Omit<PickedFile, "uri"> };
export type QueuedJsonRequest = QueueEntry & JsonRequest & { kind: "json" };
export type QueuedRequest = QueuedUpload | QueuedJsonRequest;
