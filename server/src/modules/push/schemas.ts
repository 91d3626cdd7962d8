import { z } from "zod";
import { pushPlatformEnum } from "../../db/schema/pushTokens.js";
import { textSchema } from "../../schemas.js";

const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

export const pushTokenInputSchema = z
  .object({
    token: z.string().max(1024).regex(PRINTABLE_ASCII_PATTERN, "must be printable ASCII"),
    platform: z.enum(pushPlatformEnum.enumValues),
    modelName: textSchema.max(200).nullish(),
    osVersion: textSchema.max(200).nullish(),
  })
  .meta({ id: "PushTokenInput" });

export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
