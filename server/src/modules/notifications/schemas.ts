import { z } from "zod";
import { SUBJECT_TYPES } from "../../db/schema/notifications.js";
import { NOTIFICATION_KINDS } from "../../i18n/notifications.js";
import { idSchema, instantSchema, limitedCountSchema } from "../../schemas.js";

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(NOTIFICATION_KINDS).meta({ id: "NotificationKind" }),
    title: z.string(),
    body: z.string(),
    subjectType: z.enum(SUBJECT_TYPES).meta({ id: "SubjectType" }),
    subjectId: idSchema,
    visitId: idSchema.nullable(),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: "Notification" });

export const unreadCountSchema = z.object({ unreadCount: limitedCountSchema });

export type Notification = z.infer<typeof notificationSchema>;
