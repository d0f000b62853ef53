import { useNavigation } from "@react-navigation/native";

/** A player's address is a place in one of their matches, so that no name goes to the server. */
export const addressOf = ({ digest, place }) => ({ match: digest.id, place: place.id });

/** Gives a function that opens a person's page, at their figures in that series if one is given. */
export function useOpenPlayer(series) {
  const navigation = useNavigation();
  return ({ appearances }) =>
    navigation.push("Player", { ...addressOf(appearances.at(-1)), ...(series && { series }) });
}
