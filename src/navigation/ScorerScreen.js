import * as scorerScreens from "./scorerScreens.js";

const SCREENS = { ...scorerScreens };

/** Shows its route's screen from scorerScreens.js. Props: those that the navigator gives. */
export default function ScorerScreen(props) {
  const Shown = SCREENS[props.route.name];
  return <Shown {...props} />;
}
