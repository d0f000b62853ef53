import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { pickedText } from "./pickedText";

const MINUTE_MS = 60_000;

// In Android's Expo Go, the picker's copy lands where the app may not read. The file itself is fine.
const PICKING = { base64: false, copyToCacheDirectory: Platform.OS !== "android" };

/**
 * Its name ends in the local day and time, so that such files sort and can be told apart. It is
 * typed as plain text, because Chrome on Android will not share JSON.
 */
export function backupFile(title, time, text) {
  const local = new Date(time - new Date(time).getTimezoneOffset() * MINUTE_MS);
  const stamp = local.toISOString().slice(0, 16).replace("T", " ").replace(":", "");
  return { name: `${title} ${stamp}.txt`, type: "text/plain", text };
}

/** Resolves to `{ size, text() }`, or null. Any type is offered, since chat apps rename files. */
export async function pickFile() {
  try {
    const [asset] = (await getDocumentAsync(PICKING)).assets ?? [];
    return asset ? { size: asset.size, text: () => pickedText(asset) } : null;
  } catch (error) {
    // As when the file is in a cloud drive and the phone is offline.
    return { size: 0, text: () => Promise.reject(error) };
  }
}
