import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

interface Keyed {
  settings: { APP_SECRET: string };
}

/** A key of its own for each purpose, so that nothing made for one is accepted for another. */
export function keyFor({ settings }: Keyed, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", settings.APP_SECRET, "", purpose, KEY_BYTES));
}

export function keyedHash(context: Keyed, purpose: string, text: string): string {
  return createHmac("sha256", keyFor(context, purpose)).update(text).digest("base64url");
}

/** Encrypts a secret that must be read back, as text that is safe in an address. */
export function seal(context: Keyed, purpose: string, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(context, purpose), iv);
  const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString("base64url");
}

/** Throws if the text was altered, or sealed for another purpose or under another APP_SECRET. */
export function unseal(context: Keyed, purpose: string, sealed: string): string {
  const bytes = Buffer.from(sealed, "base64url");
  const decipher = createDecipheriv(CIPHER, keyFor(context, purpose), bytes.subarray(0, IV_BYTES), {
    authTagLength: TAG_BYTES,
  }).setAuthTag(bytes.subarray(-TAG_BYTES));
  const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
  return Buffer.concat(parts).toString();
}
