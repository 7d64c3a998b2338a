export interface PickedFile {
  /** A temporary location, which the system may empty. */
  uri: string;
  name: string;
  sizeBytes: number;
  mime: string;
}

/** Each method resolves to `undefined` if the user cancels. */
export interface FilePicker {
  pickDocument(): Promise<PickedFile | undefined>;
  /** Picks a photo or a video from the library. */
  pickMedia(): Promise<PickedFile | undefined>;
  /** The caller obtains the camera permission first. */
  takePhoto(): Promise<PickedFile | undefined>;
}
