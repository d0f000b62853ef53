import { useEffect } from "react";
import { hasRivals } from "../../../core/record/copies.js";
import { VersionChooser } from "../../features/versions/index.js";

/** It goes once there is one version left. Props: match, saved, navigation. */
export default function Versions({ match, saved, navigation }) {
  const isOpen = hasRivals(match);
  useEffect(() => {
    saved.noteAsked(isOpen);
    if (!isOpen) navigation.goBack();
  }, [isOpen, saved, navigation]);
  return isOpen && <VersionChooser match={match} saved={saved} />;
}
