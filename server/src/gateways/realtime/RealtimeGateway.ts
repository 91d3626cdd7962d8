/** Also the app's cache tags: an event refetches the queries whose route lists its type. */
export type EntityType =
  | "account"
  | "facility"
  | "location"
  | "staff"
  | "vendor"
  | "group"
  | "employee"
  | "document"
  | "access_window"
  | "access_override"
  | "booking"
  | "visit"
  | "roll_call"
  | "report"
  | "notification";

export interface EntityChange {
  entityType: EntityType;
  entityId: string;
  /** The audience, built with the functions of rooms.ts. */
  rooms: string[];
}

export interface RealtimeGateway {
  emitChange(change: EntityChange): void;
  /** Closes the room's sockets. Their clients reconnect and are authenticated again. */
  disconnectRoom(room: string): void;
}
