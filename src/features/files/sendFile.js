import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Gives a file, made of `text` or `base64`, to the system's share sheet. On a phone it resolves
 * to "unknown", since expo-sharing answers the same whatever was tapped. A browser gives "sent",
 * "cancelled" or "downloading".
 */
export async function sendFile({ name, type, text, base64 }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64 ?? text, { encoding: base64 ? "base64" : "utf8" });
  await shareAsync(file.uri, { mimeType: type });
  return "unknown";
}
