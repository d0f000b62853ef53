import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Notice } from "../../../components/index.js";

/** For a match with two versions. It asks at once, but only once. Props: id, wasAsked, className. */
export default function VersionsNotice({ id, wasAsked, className }) {
  const navigation = useNavigation();
  const isDue = useIsFocused() && !wasAsked;
  useEffect(() => {
    if (isDue) navigation.navigate("Versions", { id });
  }, [isDue, navigation, id]);
  return (
    <Notice
      tint="caution"
      text="This match has two versions."
      action={{ label: "Choose", onPress: () => navigation.navigate("Versions", { id }) }}
      className={className}
    />
  );
}
