import CaptionedKey from "./CaptionedKey.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";

const MOST_USUAL_RUNS = 4;

/**
 * Number keys that grow towards the thumb. Props: choices, the commonest first; `caption`, which
 * says what that one comes to; prefix (such as "+"); onChoose(number).
 */
export default function RunGrid({
  choices: [commonest, ...others],
  caption,
  prefix = "",
  onChoose,
}) {
  const keyFor = (runs) => ({ label: `${prefix}${runs}`, onPress: () => onChoose(runs) });
  const row = (wanted, kind) =>
    others.filter(wanted).map((runs) => <Key key={runs} kind={kind} {...keyFor(runs)} />);
  return (
    <>
      <KeyRow>{row((runs) => runs > MOST_USUAL_RUNS, "tool")}</KeyRow>
      <KeyRow className="min-h-14">{row((runs) => runs <= MOST_USUAL_RUNS, "run")}</KeyRow>
      <KeyRow className="min-h-20">
        <CaptionedKey caption={caption} hint={caption} {...keyFor(commonest)} />
      </KeyRow>
    </>
  );
}
