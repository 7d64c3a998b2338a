import type { AttachmentFiles } from "@/lib/adapters/attachment-files";
import type { PickedFile } from "@/lib/adapters/file-picker";

export class FakeAttachmentFiles implements AttachmentFiles {
  readonly storedFiles = new Map<string, PickedFile>();
  readonly openedUrls: string[] = [];

  async storeFile(id: string, file: PickedFile) {
    this.storedFiles.set(id, file);
  }

  getUri(id: string) {
    return `file:///outbox/${id}`;
  }

  async getFormPart(id: string) {
    const file = this.storedFiles.get(id);
    if (!file) throw new Error(`file '${id}' is not stored`);
    return new Blob([file.name], { type: file.mime });
  }

  async deleteFile(id: string) {
    this.storedFiles.delete(id);
  }

  async openRemoteFile(url: string) {
    this.openedUrls.push(url);
  }

  async deleteAllFiles() {
    this.storedFiles.clear();
  }
}
