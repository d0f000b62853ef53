import { View } from "react-native";
import { oversText } from "../../../../core/cricket/index.js";
import { Label, Row, Tappable } from "../../../components/index.js";
import { BallMark } from "../../scorecard/index.js";

function Over({ over: { number, marks, bowlers }, names }) {
  const bowledBy = bowlers.map((id) => names[id] ?? "new bowler").join(", ");
  return (
    <View>
      <Label variant="small" tone="soft">
        {[`Over ${number}`, bowledBy].filter(Boolean).join(" · ")}
      </Label>
      <View className="-mx-0.5 flex-row flex-wrap">
        {marks.map((mark, index) => (
          <BallMark key={index} mark={mark} small />
        ))}
      </View>
    </View>
  );
}

/**
 * One answer to whether the later balls move along, with the overs that it gives. Props: answer
 * (see questionFor in the core), `count` (the over's length in words, or null), names, ballsPerOver
 * and onPress.
 */
export default function OversAnswer({ answer, count, names, ballsPerOver, onPress }) {
  const { along, refusal, overs, legalBalls } = answer;
  const deed = along ? "Move the later balls along" : "Leave the overs as they are";
  if (refusal) return <Row label={deed} refusal={refusal} />;
  const bowled = `${oversText(legalBalls, ballsPerOver)} overs bowled`;
  return (
    <Tappable
      label={count ? `${count}: ${deed}` : deed}
      hint={bowled}
      onPress={onPress}
      className="gap-1 rounded-xl border-2 border-edge bg-card px-3 py-2"
    >
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Label variant={count ? "title" : "heading"} tone="primary">
            {count ?? deed}
          </Label>
          <Label variant="label">{bowled}</Label>
        </View>
        {count && <Label variant="caption">{deed}</Label>}
      </View>
      {overs.map((over) => (
        <Over key={over.number} over={over} names={names} />
      ))}
    </Tappable>
  );
}
