export type PickedFile = {
  name: string;
  size: number;
  /** What goes into form data: React Native reads a file from its `uri`. */
  part: Blob | { uri: string; name: string; type: string };
};

/** Gives null when the teacher cancels. */
export type PickFile = () => Promise<PickedFile | null>;
