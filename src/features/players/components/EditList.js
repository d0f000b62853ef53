import { View } from "react-native";
import { useStore } from "zustand";
import { Button, Label, Notice, Panel, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { editText } from "../text.js";

/** Shows while changes made by hand cannot be stored. */
export function UnsavedEdits() {
  const unsaved = useStore(useServices().people.view, (state) => state.unsaved);
  return unsaved && <Notice text="Could not save this change yet. Make room on this device." />;
}

/** Changes made by hand, each of which can be taken back. Props: edits, oldest first. */
export default function EditList({ edits }) {
  const { people } = useServices();
  function takeBack(edit) {
    // The next one's button comes up under the finger.
    raiseTapShield();
    people.takeBack(edit);
  }
  return [...edits].reverse().map((edit) => (
    <Panel key={edit.id} className="flex-row flex-wrap items-center justify-end gap-2 p-2">
      <View className="shrink grow basis-32 pl-1">
        <Label>{editText(edit)}</Label>
      </View>
      <Button
        label="Take back"
        hint={editText(edit)}
        variant="outline"
        onPress={() => takeBack(edit)}
      />
    </Panel>
  ));
}
