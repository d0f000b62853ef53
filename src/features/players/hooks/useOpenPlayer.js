import { useNavigation } from "@react-navigation/native";
import { createContext, use } from "react";

/** A player's address is a place in one of their matches, so that no name goes to the server. */
export const addressOf = ({ digest, place }) => ({ match: digest.id, place: place.id });

/** The code of the series that a viewer is reading, whose players are not on this device. */
export const WatchedCode = createContext(null);

/** Gives a function that opens a person's page, at their figures in that series if one is given. */
export function useOpenPlayer(series) {
  const navigation = useNavigation();
  const code = use(WatchedCode);
  const [screen, scope] = code ? ["LivePlayer", { code }] : ["Player", series && { series }];
  return ({ appearances }) =>
    navigation.push(screen, { ...addressOf(appearances.at(-1)), ...scope });
}
