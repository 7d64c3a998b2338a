import type { FilePicker, PickedFile } from "@/lib/adapters/file-picker";

export class FakeFilePicker implements FilePicker {
  /** What the user picks. `undefined` cancels the picker. */
  nextFile?: PickedFile;

  readonly pickDocument = async () => this.nextFile;
  readonly pickMedia = this.pickDocument;
  readonly takePhoto = this.pickDocument;
}
