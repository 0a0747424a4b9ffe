export type OutgoingFile = { name: string; mimeType: string; contents: string | Uint8Array };

export type PaperServices = {
  /** Opens the share sheet for a file that the app has made. A cancel is not an error. */
  shareFile: (file: OutgoingFile) => Promise<void>;
};
