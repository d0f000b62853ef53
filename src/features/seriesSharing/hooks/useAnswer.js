import { useEffect, useEffectEvent, useState } from "react";

/**
 * What `ask()` resolves to, or `{ isWaiting }`, with `again()`. It is also asked afresh whenever
 * `reason` changes, and the last answer stays in sight meanwhile.
 */
export function useAnswer(ask, reason) {
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState(null);
  const asking = useEffectEvent(ask);
  useEffect(() => {
    let isWanted = true;
    asking().then((given) => isWanted && setAnswer(given));
    return () => {
      isWanted = false;
    };
  }, [round, reason]);
  function again() {
    setAnswer(null);
    setRound(round + 1);
  }
  return { ...(answer ?? { isWaiting: true }), again };
}
