import type { FilePicker, PickedFile } from "@/lib/adapters/file-picker";

function chooseFile(accept: string): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
          mime: file.type || "application/octet-stream",
        },
      );
    };
    input.click();
  });
}

/** Uses the browser's file dialog for all three sources. */
export function createPreviewFilePicker(): FilePicker {
  return {
    pickDocument: () => chooseFile(""),
    pickMedia: () => chooseFile("image/*,video/*"),
    takePhoto: () => chooseFile("image/*"),
  };
}
