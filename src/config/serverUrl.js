import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = 3000;

function findServer() {
  const page = Platform.OS === "web" ? window.location : null;
  // A served page may call no other address, whatever .env says for the phone builds.
  if (page && !__DEV__) return page.origin;
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (!__DEV__) return null;
  const metroHost = page?.hostname ?? Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return metroHost && `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

/** The live-sharing server's address, or null in a phone build that was given none. */
export const SERVER_URL = findServer()?.trim().toLowerCase().replace(/\/+$/, "") || null;
