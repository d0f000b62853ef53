import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { pickFile } from "./files.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("Android reads a picked file where it is, and iOS reads its copy", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "content://backup", size: 9 }] });
  expect((await pickFile()).size).toBe(9);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === "ios");
});
