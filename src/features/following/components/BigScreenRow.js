import { useNavigation } from "@react-navigation/native";
import { Row } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

/** Leads to a link's other two views. Props: code, and onLeave, which closes its sheet. */
export default function BigScreenRow({ code, onLeave }) {
  const navigation = useNavigation();
  const { api } = useServices();
  if (!api) return null;
  function open() {
    onLeave?.();
    navigation.navigate("BigScreen", { code });
  }
  return (
    <Row
      label="Scoreboard and Overlay"
      detail="Show the score on a TV or a live stream."
      icon="tv-outline"
      onPress={open}
    />
  );
}
