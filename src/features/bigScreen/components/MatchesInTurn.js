import { useEffect, useEffectEvent, useState } from "react";
import { useFollowedMatch } from "../../following/index.js";
import { isGone } from "../showing.js";

function Followed({ code, isShown, onNext, onBegun, onGone, children }) {
  const following = useFollowedMatch(code, { isListed: false });
  const gone = isGone(following);
  const nextCode = following.snapshot?.nextCode ?? null;
  const hasBegun = !gone && (following.snapshot?.innings.length > 0 || nextCode !== null);
  const report = useEffectEvent(() => {
    if (!isShown) return hasBegun && onBegun();
    if (gone) onGone();
    else onNext(nextCode);
  });
  useEffect(() => void report(), [isShown, gone, nextCode, hasBegun]);
  return isShown && children(following);
}

/**
 * Follows a code, and then each match that its scorer shares next, from when that one starts. If
 * that one is deleted it goes back a match, which will lead to whatever replaces it.
 * - children(following): draws the one that has the turn, as `useFollowedMatch` gives it
 */
export default function MatchesInTurn({ code, children }) {
  const [{ trail, next }, setRun] = useState({ trail: [code], next: null });
  const shown = trail.at(-1);
  const moves = {
    // Anyone can publish two matches that lead to each other.
    onNext: (offered) => setRun({ trail, next: trail.includes(offered) ? null : offered }),
    onBegun: () => setRun({ trail: [...trail, next], next: null }),
    onGone: () => trail.length > 1 && setRun({ trail: trail.slice(0, -1), next: null }),
  };
  return [shown, next].filter(Boolean).map((each) => (
    <Followed key={each} code={each} isShown={each === shown} {...moves}>
      {children}
    </Followed>
  ));
}
