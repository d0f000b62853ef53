// What Players opens over itself. Each takes the `context` of core/people/whoIsWho.js, and onClose.
import { useState } from "react";
import { freePlace } from "../../../../core/cricket/sides.js";
import { shorterSide, withList } from "../../../../core/people/index.js";
import { Sheet } from "../../../components/index.js";
import { firstFew } from "../../../utils/firstFew.js";
import { PasteSheet } from "../../lists/index.js";
import { NamePage, WhoAreTheyPage, WhoIsItPage } from "../../people/index.js";

const MOST_NAMED = 3;

/** Props: team, from, text, and onUse(names). */
export function SideListSheet({ context: { teams, lineups }, team, from, ...sheet }) {
  function warningFor(names) {
    const going = withList(lineups, team, from, names).replaced?.map(({ name }) => name) ?? [];
    return going.length > 0 ? `This takes out ${firstFew(going, MOST_NAMED)}.` : null;
  }
  return (
    <PasteSheet
      {...sheet}
      subtitle={teams[team]}
      reading={{ team, teams }}
      problemWith={(names) => withList(lineups, team, from, names).error}
      warningFor={warningFor}
    />
  );
}

/** Props: text, onType(text), and onAdd(player, team). */
export function NewNameSheet({ context, text, onType, onAdd, onClose }) {
  const [team] = useState(() => shorterSide(context.lineups));
  const taken = context.lineups[team].map(({ id }) => id);
  return (
    <Sheet onDismiss={onClose}>
      <NamePage
        title="New name"
        subtitle={context.teams[team]}
        label="Add"
        context={context}
        id={freePlace(team, taken)}
        text={text}
        onType={onType}
        onSave={(player) => onAdd(player, team)}
        onClose={onClose}
      />
    </Sheet>
  );
}

/** The one question for the whole line-up. Props: doubts, and onAnswer(keys by place). */
export function DoubtsSheet({ context: { teams }, doubts, onAnswer, onClose }) {
  const [first] = doubts;
  return (
    <Sheet onDismiss={onClose}>
      {doubts.length === 1 ? (
        <WhoIsItPage
          doubt={first}
          teams={teams}
          onAnswer={(key) => onAnswer({ [first.place.id]: key })}
          onClose={onClose}
        />
      ) : (
        <WhoAreTheyPage doubts={doubts} teams={teams} onAnswer={onAnswer} onClose={onClose} />
      )}
    </Sheet>
  );
}
