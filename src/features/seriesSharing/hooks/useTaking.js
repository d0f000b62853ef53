import { useState } from "react";
import { raiseTapShield } from "../../../components/index.js";
import { problemText } from "../text.js";

/**
 * Returns `take(call)`, for a call that resolves as hand-over's `takeOver` does, with `isBusy` and
 * the last `error`. `onDone` gets what the call resolved to.
 */
export function useTaking(onDone) {
  const [{ isBusy = false, problem }, setState] = useState({});
  async function take(call) {
    raiseTapShield();
    setState({ isBusy: true });
    const answer = await call();
    setState(answer);
    onDone?.(answer);
  }
  return { take, isBusy, error: problemText(problem) };
}
