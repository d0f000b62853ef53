import {
  LIMITS,
  latestCard,
  readNumber,
  refusalOf,
  scoreboardOf,
} from "../../../../core/cricket/index.js";
import { Button, Field, SheetPage, SideBySide } from "../../../components/index.js";

/** New overs and, from the break on, a new target, as one entry. */
export default function ReviseStep({ page, match, flow, typed, onType }) {
  const board = scoreboardOf(match);
  const terms = board.coming ?? latestCard(board);
  const isChase = terms.target !== null;
  const texts = { overs: String(terms.overs), target: String(terms.target), ...typed };
  const overs = readNumber(texts.overs, LIMITS.overs);
  const oversError =
    overs.error ?? refusalOf(match, { type: "revise", overs: overs.value })?.message;
  // A target that was left alone keeps following the 1st innings' total.
  const target =
    texts.target === String(terms.target)
      ? { value: null }
      : readNumber(texts.target, LIMITS.target);

  const unchanged = overs.value === terms.overs && target.value === null;
  const apply = () =>
    unchanged
      ? flow.close()
      : flow.choose({ type: "revise", overs: overs.value, target: target.value });

  const field = (name) => ({
    inputMode: "numeric",
    value: texts[name],
    onChangeText: (text) => onType({ [name]: text }),
  });
  return (
    <SheetPage {...page} title="Revise" subtitle={isChase ? "For the chase" : "For both innings"}>
      <SideBySide className="gap-3">
        <Field {...field("overs")} label="Overs" error={oversError} />
        {isChase && <Field {...field("target")} label="Target" error={target.error} />}
      </SideBySide>
      <Button label="Apply" disabled={Boolean(oversError ?? target.error)} onPress={apply} />
    </SheetPage>
  );
}
