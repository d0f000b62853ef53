import { View } from "react-native";
import { initialsOf } from "../../core/text/initials.js";
import Label from "./Label.js";

// Written whole, since the stylesheet keeps only the classes that it finds.
const FILLS = `bg-team-1 bg-team-2 bg-team-3 bg-team-4 bg-team-5 bg-team-6 bg-team-7 bg-team-8
  bg-team-9 bg-team-10 bg-team-11 bg-team-12 bg-team-13 bg-team-14 bg-team-15 bg-team-16
  bg-team-17 bg-team-18 bg-team-19 bg-team-20 bg-team-21 bg-team-22 bg-team-23 bg-team-24
  bg-team-25 bg-team-26 bg-team-27 bg-team-28 bg-team-29 bg-team-30 bg-team-31 bg-team-32`.split(
  /\s+/
);
const FIRST_PALE_FILL = 16;

export const TEAM_BADGE_SIZE = 28;

/** A team's initials in its colour. Props: team, `{ name, colour }`, or null while it is unknown. */
export default function TeamBadge({ team }) {
  const fill = team && team.colour % FILLS.length;
  return (
    <View
      testID="team-badge"
      aria-hidden
      className={`size-7 items-center justify-center rounded-full ${team ? FILLS[fill] : "border border-dashed border-edge"}`}
    >
      {team && (
        <Label variant="mark" tone={fill < FIRST_PALE_FILL ? "onFill" : "onWide"}>
          {initialsOf(team.name)}
        </Label>
      )}
    </View>
  );
}
