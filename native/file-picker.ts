import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { FilePicker, PickedFile } from "@/lib/adapters/file-picker";

const JPEG_QUALITY = 0.8;

/** The size is read from the file, because the pickers report none for some providers. */
function describeFile(uri: string, name?: string | null, mime?: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    sizeBytes: file.size,
    mime: mime ?? "application/octet-stream",
  };
}

function describeMedia({ assets }: ImagePickerResult): PickedFile | undefined {
  const asset = assets?.[0];
  if (!asset) return undefined;
  const file = describeFile(asset.uri, asset.fileName, asset.mimeType);
  // On Android the picker compresses every image but a PNG to JPEG, and describes the original.
  const isConverted =
    Platform.OS === "android" && asset.type === "image" && !/^image\/(?:jpeg|png)$/.test(file.mime);
  if (!isConverted) return file;
  return { ...file, name: `${file.name.replace(/\.\w+$/, "")}.jpg`, mime: "image/jpeg" };
}

export const filePicker: FilePicker = {
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset && describeFile(asset.uri, asset.name, asset.mimeType);
  },
  async pickMedia() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      quality: JPEG_QUALITY,
      // Converts HEIC and HEVC, which many Android phones cannot show.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return describeMedia(result);
  },
  async takePhoto() {
    return describeMedia(await launchCameraAsync({ quality: JPEG_QUALITY }));
  },
};
