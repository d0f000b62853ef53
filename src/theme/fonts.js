// One import a weight: a family's index would bundle all eighteen.
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONTS = {
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  Poppins_400Regular,
  ...Ionicons.font,
};
