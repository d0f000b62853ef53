import { Row, SheetPage } from "../../../components/index.js";
import NextMatchButton from "../components/NextMatchButton.js";
import { isTied } from "../components/TieOffer.js";
import { menuOf } from "../menu.js";

/**
 * What a match seldom needs. `isMore` shows the second page, and onResume() is called when a closed
 * match is in play again.
 */
export default function MenuStep({ page, match, flow, isMore = false, onResume }) {
  const { first, more } = menuOf(match);
  function press({ action, step }) {
    if (step) flow.push(step);
    else if (action.type === "reopen" && onResume) flow.apply(action, onResume);
    else flow.choose(action);
  }
  const rowsOf = (rows) =>
    rows.map(({ action, step, ...row }) => (
      <Row key={row.label} {...row} onPress={() => press({ action, step })} />
    ));
  if (isMore)
    return (
      <SheetPage {...page} title="More">
        {rowsOf(more)}
      </SheetPage>
    );
  return (
    <SheetPage {...page} title="Match menu">
      {rowsOf(first)}
      {more.length > 0 && (
        <Row
          label="More"
          icon="ellipsis-horizontal"
          detail={more.map(({ label }) => label).join(" · ")}
          onPress={() => flow.push({ name: "menu", isMore: true })}
        />
      )}
      {onResume && isTied(match) && <NextMatchButton match={match} variant="outline" />}
    </SheetPage>
  );
}
