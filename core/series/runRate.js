// Net run rate. Overs are counted in parts, so that overs of different lengths add up exactly.
import { PARTS_PER_OVER, partsOf } from "../digest/digest.js";

/** Each side's `{ runs, parts }` from a digest, or null when the match adds nothing. */
export function ratedInnings({ result, innings: [first, chase] }) {
  if (!result || !chase?.closed) return null;
  const wholeChase = chase.overs * PARTS_PER_OVER;
  function used(innings) {
    const faced = partsOf(innings.legalBalls, innings.ballsPerOver);
    if (innings.allOut) return { runs: innings.runs, parts: innings.overs * PARTS_PER_OVER };
    return { runs: innings.runs, parts: innings.endedByHand ? Math.max(faced, wholeChase) : faced };
  }
  const par = chase.target - 1;
  return {
    [first.team]: par === first.runs ? used(first) : { runs: par, parts: wholeChase },
    [chase.team]: used(chase),
  };
}

/** `{ value, text }`. It is rounded in whole numbers, since a float can fall either side of a half. */
export function netRunRate(scored, conceded) {
  if (scored.parts === 0 || conceded.parts === 0) return { value: 0, text: null };
  const lead = (scored.runs * conceded.parts - conceded.runs * scored.parts) * PARTS_PER_OVER;
  const divisor = scored.parts * conceded.parts;
  const halves = (BigInt(Math.abs(lead)) * BigInt(2000)) / BigInt(divisor);
  const thousandths = Math.ceil(Number(halves) / 2);
  const sign = thousandths === 0 ? "" : lead > 0 ? "+" : "-";
  return { value: lead / divisor, text: sign + (thousandths / 1000).toFixed(3) };
}
