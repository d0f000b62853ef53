import { Button, Label, Sheet, SheetPage } from "../../../components/index.js";
import { firstFew } from "../../../utils/firstFew.js";

const MOST_NAMED = 4;

/** Asks before a team's own players take the places of those `going`. */
export default function SquadQuestion({ going, onReplace, onKeep, onClose }) {
  const names = going.map(({ name }) => name);
  const footer = (
    <>
      <Button label="Change the players" variant="outline" onPress={onReplace} />
      <Button label="Keep my players" onPress={onKeep} />
    </>
  );
  return (
    <Sheet onDismiss={onClose}>
      <SheetPage title="Change the players too?" footer={footer} onClose={onClose}>
        <Label>{`That takes out ${firstFew(names, MOST_NAMED)}.`}</Label>
      </SheetPage>
    </Sheet>
  );
}
