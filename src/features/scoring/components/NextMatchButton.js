import { PlayAgainButton } from "../../setup/index.js";

/** Leads from a match that is over to the next one. Props: match, and those of Button. */
export default function NextMatchButton(props) {
  return <PlayAgainButton {...props} />;
}
