import CaptionedKey from "./CaptionedKey.js";
import Key from "./Key.js";
import KeyRow from "./KeyRow.js";
import { RunRow, runKeys, useRareKeys } from "./RunKeys.js";

const MOST_USUAL_RUNS = 4;
const MOST_IN_A_ROW = 4;

/**
 * Number keys that grow towards the thumb, with the rare ones behind More.
 * - choices: the numbers, the commonest first
 * - caption: what that one comes to
 * - prefix: such as "+"
 * - hasSix: puts the six among the large keys
 * - usualKeys, rareRows: other keys (see RunKeys), shown at first and behind More
 * - onChoose(runs, outcome)
 * - children: Keys to stand beside More
 */
export default function RunGrid({
  choices: [commonest, ...others],
  caption,
  prefix = "",
  hasSix = false,
  usualKeys = [],
  rareRows = [],
  onChoose,
  children,
}) {
  const choose = (outcome) => onChoose(outcome.runs, outcome);
  const isUsual = (runs) => runs <= MOST_USUAL_RUNS || (hasSix && runs === 6);
  const usual = runKeys(others.filter(isUsual), prefix);
  const seldom = runKeys(
    others.filter((runs) => !isUsual(runs)),
    prefix
  );
  const { opener, rare } = useRareKeys([...rareRows, seldom], choose);
  const rows =
    usual.length > MOST_IN_A_ROW ? [usual.slice(2), [...usual.slice(0, 2), ...usualKeys]] : [usual];
  return (
    <>
      {rare}
      <KeyRow className="justify-between">
        <Key label="More" className="max-w-[32%]" {...opener} />
        {children}
      </KeyRow>
      {rows.map((keys) => (
        <RunRow key={keys[0].label} keys={keys} onChoose={choose} />
      ))}
      <KeyRow className="min-h-20">
        <CaptionedKey
          label={`${prefix}${commonest}`}
          caption={caption}
          hint={caption}
          onPress={() => choose({ runs: commonest })}
        />
      </KeyRow>
    </>
  );
}
