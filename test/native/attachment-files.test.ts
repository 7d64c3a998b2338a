import { File } from "expo-file-system";

import { attachmentFiles } from "@/native/attachment-files";

jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: async () => ({ uri: "file:///download" }) }),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it.each([
  ["Résumé (2).pdf", "Résumé (2).pdf"],
  ["Quote [final] | v^2.pdf", "Quote _final_ _ v_2.pdf"],
  ["../100%?#.pdf", "_._100___.pdf"],
])("downloads %s as %s", async (name, expectedName) => {
  const url = "https://phone.example.com/signed-files/key";

  await attachmentFiles.openRemoteFile(url, { name, mime: "application/pdf" });

  expect(File).toHaveBeenLastCalledWith(expect.anything(), expectedName);
});
