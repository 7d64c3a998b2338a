import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { filePicker } from "@/native/file-picker";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 2048 })) }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ["android", "image", "IMG_1.HEIC", "image/heic", "IMG_1.jpg", "image/jpeg"],
  ["android", "image", "logo.v2.webp", "image/webp", "logo.v2.jpg", "image/jpeg"],
  ["android", "image", "chart.png", "image/png", "chart.png", "image/png"],
  ["android", "video", "tour.mp4", "video/mp4", "tour.mp4", "video/mp4"],
  ["ios", "image", "wave.gif", "image/gif", "wave.gif", "image/gif"],
])(
  "on %s, describes the %s %s by its converted format",
  async (platform, type, fileName, mimeType, expectedName, expectedMime) => {
    jest.replaceProperty(Platform, "OS", platform);
    const asset = { uri: "file:///cache/picked", type, fileName, mimeType };
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

    const file = await filePicker.pickMedia();

    expect(file).toMatchObject({ name: expectedName, mime: expectedMime });
  },
);
