import { useState } from "react";
import { isNamed } from "../../../../core/cricket/index.js";
import { isUnsettled, meaningsIn, placesIn } from "../../../../core/people/index.js";
import { Button, Label, Screen, SideBySide, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { useWhoIsWho } from "../../people/index.js";
import { useLineupEditor } from "../hooks/useLineupEditor.js";
import { useSidePicking } from "../hooks/useSidePicking.js";
import NameLists from "./NameLists.js";
import { DoubtsSheet, NewNameSheet, SideListSheet } from "./PlayersSheets.js";
import SidePicker from "./SidePicker.js";

const VIEWS = {
  picker: { hint: "Tap a name: A, then B, then away.", other: "lists", leave: "Edit names" },
  lists: { hint: "You can also name them as they play.", other: "picker", leave: "Pick sides" },
};

/** Sides that come with their people are there to be picked again, and not to be typed. */
const firstView = (places) =>
  places.filter(({ person }) => person).length > places.length / 2 ? "picker" : "lists";

/**
 * The whole screen of both sides. Other props go to Screen, and children above the rest.
 * Props: match, saved, onContinue.
 */
export default function PlayersForm({ match, saved, onContinue, children, ...screen }) {
  const { context, isReady, settle, playerFor } = useWhoIsWho(match);
  const editor = useLineupEditor(saved, match);
  const picking = useSidePicking(context, editor.arrange);
  const places = placesIn(context.lineups);
  const [view, setView] = useState(() => firstView(places));
  const [opened, setOpened] = useState(null);
  const [newName, setNewName] = useState(undefined);
  const wrong = places.find(({ id }) => editor.names.typingAt(id)?.error);
  const isLarge = useTextScale() >= LARGE_TEXT;
  const close = () => setOpened(null);

  function finish(meanings, answers) {
    if (meanings.length > 0) editor.arrange(settle(meanings, answers));
    onContinue();
  }
  function askOrFinish() {
    const meanings = meaningsIn(context);
    const doubts = meanings.filter(({ answer }) => !answer);
    if (doubts.length === 0) finish(meanings, {});
    else setOpened({ Page: DoubtsSheet, doubts, onAnswer: (answers) => finish(meanings, answers) });
  }
  const paste = (list) =>
    setOpened({
      Page: SideListSheet,
      ...list,
      onUse(names) {
        editor.fill(list, names);
        close();
      },
    });
  function addName(player, team) {
    if (isNamed(player)) picking.put(player, team);
    setNewName(undefined);
    close();
  }

  const { Page, ...page } = opened ?? {};
  const typed = Page === NewNameSheet && { text: newName, onType: setNewName, onAdd: addName };
  const sheet = Page && <Page {...page} {...typed} context={context} onClose={close} />;
  const { hint, other, leave } = VIEWS[view];
  const isWaiting = !isReady && places.some(isUnsettled);
  const viewButton = (view === "picker" || picking.names.length > 0) && !wrong && (
    <Button
      label={leave}
      variant="outline"
      className={isLarge ? "" : "grow"}
      onPress={() => setView(other)}
    />
  );
  // Under large text the header and the footer would leave no room, so these scroll.
  const lead = isLarge && (
    <>
      <Label tone="soft">{hint}</Label>
      {viewButton}
    </>
  );
  const buttons = (
    <SideBySide>
      {!isLarge && viewButton}
      <Button
        label={isWaiting ? "Wait…" : "Continue"}
        className="grow"
        disabled={Boolean(wrong) || isWaiting}
        onPress={askOrFinish}
      />
    </SideBySide>
  );
  return (
    <Screen {...screen} subtitle={isLarge ? null : hint} sheet={sheet}>
      {children}
      {view === "picker" ? (
        <SidePicker
          context={context}
          picking={picking}
          lead={lead}
          footer={buttons}
          onNewName={() => setOpened({ Page: NewNameSheet })}
        />
      ) : (
        <NameLists
          context={context}
          editor={editor}
          playerFor={playerFor}
          wrong={wrong}
          lead={lead}
          buttons={buttons}
          onPaste={paste}
        />
      )}
    </Screen>
  );
}
