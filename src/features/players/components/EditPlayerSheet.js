import { useState } from "react";
import { useStore } from "zustand";
import { idsIn, standing } from "../../../../core/people/edits.js";
import { Row, Sheet, SheetPage } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import EditList from "./EditList.js";
import { JoinPage, PersonNamePage } from "./NamePages.js";
import SplitPage from "./SplitPage.js";

const PAGES = { rename: PersonNamePage, join: JoinPage, split: SplitPage };
const ONE_MATCH = { message: "This player has only one match" };
const NOBODY_ELSE = { message: "There is no other player" };

/**
 * Renames, joins or splits a person, and takes any of that back.
 * - person, and `others`, everyone else
 * - onEdited(kept): called once something is done, with the appearances that are still theirs
 */
export default function EditPlayerSheet({ person, others, onEdited, onClose }) {
  const { people } = useServices();
  const edits = useStore(people.view, (state) => state.edits);
  const [name, setName] = useState(null);
  const Page = PAGES[name];
  const isTheirs = (edit) => idsIn(edit).some((id) => person.ids.includes(id));

  function save(edit, kept = person.appearances) {
    people.edit(edit);
    onEdited(kept);
    onClose();
  }
  return (
    <Sheet onDismiss={onClose}>
      {Page ? (
        <Page
          page={{ onClose, onBack: () => setName(null) }}
          person={person}
          others={others}
          onSave={save}
        />
      ) : (
        <SheetPage title={person.name} subtitle="No scorecard will change" onClose={onClose}>
          <EditList edits={standing(edits).filter(isTheirs)} />
          <Row label="Rename" icon="pencil" onPress={() => setName("rename")} />
          <Row
            label="Join"
            icon="git-merge-outline"
            detail="If this player is in the list twice"
            refusal={others.length === 0 ? NOBODY_ELSE : null}
            onPress={() => setName("join")}
          />
          <Row
            label="Split"
            icon="git-branch-outline"
            detail="If some matches are someone else's"
            refusal={person.appearances.length < 2 ? ONE_MATCH : null}
            onPress={() => setName("split")}
          />
        </SheetPage>
      )}
    </Sheet>
  );
}
