import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on for as long as it is mounted. */
export default function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
