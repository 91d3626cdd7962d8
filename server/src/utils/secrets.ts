import { createHash, randomBytes, randomInt } from "node:crypto";

/** Omits 0, 1, I, L and O, which are misread in print. */
const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export function generateSessionToken(): string {
  return randomBytes(32).toString("base64url");
}

export function generateQrToken(): string {
  return randomBytes(16).toString("base64url");
}

export function generateSignInCode(): string {
  return generateCode("0123456789", 6);
}

export function generateInviteCode(): string {
  return generateCode(INVITE_CODE_ALPHABET, 8);
}

export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}
