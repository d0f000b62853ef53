import {
  LIMITS,
  latestCard,
  readNumber,
  refusalOf,
  runRateTarget,
  scoreboardOf,
} from "../../../../core/cricket/index.js";
import { Button, SheetPage, SideBySide } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import ActionRow from "../components/ActionRow.js";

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

  const revision = (runs) => ({ type: "revise", overs: overs.value, target: runs });
  const unchanged = overs.value === terms.overs && target.value === null;
  const byRunRate = isChase && !oversError && runRateTarget(board, overs.value);
  // New overs never keep the old target unless the scorer says so.
  const offersTargets =
    isChase && !oversError && !unchanged && target.value === null && byRunRate !== terms.target;

  const field = (name) => ({
    inputMode: "numeric",
    value: texts[name],
    onChangeText: (text) => onType({ [name]: text }),
  });
  return (
    <SheetPage
      {...page}
      title="Revise"
      subtitle={isChase ? "For the 2nd innings" : "For both innings"}
    >
      <SideBySide className="gap-3">
        <Field {...field("overs")} label="Overs" error={oversError} />
        {isChase && <Field {...field("target")} label="Target" error={target.error} />}
      </SideBySide>
      {offersTargets ? (
        <>
          <ActionRow
            match={match}
            flow={flow}
            action={revision(null)}
            label={`Keep target ${terms.target}`}
            detail="Only the overs change"
          />
          <ActionRow
            match={match}
            flow={flow}
            rare
            action={revision(byRunRate)}
            label={`New target ${byRunRate}`}
            detail="By the run rate of the 1st innings"
          />
        </>
      ) : (
        <Button
          label="Apply"
          disabled={Boolean(oversError ?? target.error)}
          onPress={() => (unchanged ? flow.close() : flow.choose(revision(target.value)))}
        />
      )}
    </SheetPage>
  );
}
