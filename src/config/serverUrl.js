import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = 3000;

function findServer() {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const page = Platform.OS === "web" ? window.location : null;
  if (!__DEV__) return page?.origin;
  const metroHost = page?.hostname ?? Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return metroHost && `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

/** The live-sharing server's address, or null in a phone build that was given none. */
export const SERVER_URL = findServer()?.trim().replace(/\/+$/, "") || null;
