import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

const ignoreChanges = () => () => {};

/** A store's state. While another screen covers this one, a change draws nothing. */
export const useShownStore = ({ subscribe, getState }) =>
  useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, getState);
