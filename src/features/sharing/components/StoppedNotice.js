import { useStore } from "zustand";
import { channelOf } from "../../../../core/live/sharing.js";
import { Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

/** Says that the server has refused the match's code. Props: id, onNewCode() once it has another. */
export default function StoppedNotice({ id, onNewCode }) {
  const { matches, publisher } = useServices();
  const isRefused = useStore(matches.open(id).view, ({ match }) => channelOf(match)?.refused);
  function changeCode() {
    publisher.changeCode(id);
    onNewCode();
  }
  return (
    isRefused && (
      <Notice
        tint="caution"
        text="Sharing has stopped."
        action={{ label: "New code", onPress: changeCode }}
        className="mx-4 mb-2"
      />
    )
  );
}
