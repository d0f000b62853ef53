import { useState } from "react";
import { View } from "react-native";
import { joining, tellingApart } from "../../../../core/people/edits.js";
import { anyHaveMet } from "../../../../core/people/roster.js";
import { Button, Label, Row, SideBySide, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { dayOf } from "../../../utils/dates.js";
import { TickRow } from "../../lists/index.js";
import { toggled } from "../toggled.js";
import { whoText } from "../text.js";
import BandedPanel from "./BandedPanel.js";

const detailOf = (person) =>
  `${whoText(person)} · last on ${dayOf(person.appearances.at(-1).digest.createdAt)}`;

/** Says so if two of these people have played in one match. Props: people. */
export const HaveMet = ({ people }) =>
  anyHaveMet(people.map(({ appearances }) => appearances)) && (
    <Label tone="caution">They played in the same match, so they may not be the same person.</Label>
  );

/** People of one name who may be one person. Props: people, onOpen(person). */
export default function Doubles({ people: namesakes, onOpen }) {
  const { people } = useServices();
  const [ticked, setTicked] = useState([]);
  const isPair = namesakes.length === 2;
  const chosen = isPair ? namesakes : namesakes.filter(({ id }) => ticked.includes(id));
  function settle(edit) {
    // The next question's buttons come up under the finger.
    raiseTapShield();
    people.edit(edit);
    setTicked([]);
  }
  const title = isPair ? "Is this one person?" : "Tick those who are one person";
  return (
    <BandedPanel title={title}>
      <View className="gap-2 p-3">
        {namesakes.map((person) =>
          isPair ? (
            <Row
              key={person.id}
              label={person.name}
              detail={detailOf(person)}
              onPress={() => onOpen(person)}
            />
          ) : (
            <TickRow
              key={person.id}
              name={person.name}
              detail={detailOf(person)}
              isTicked={ticked.includes(person.id)}
              onPress={() => setTicked(toggled(ticked, person.id))}
            />
          )
        )}
        {!isPair && chosen.length < namesakes.length && (
          <Row
            label="Tick all"
            icon="checkmark-done"
            onPress={() => setTicked(namesakes.map(({ id }) => id))}
          />
        )}
        <HaveMet people={chosen} />
        <SideBySide>
          <Button
            label={isPair ? "No" : "All different"}
            variant="outline"
            className="grow"
            disabled={!isPair && chosen.length > 1}
            onPress={() => settle(tellingApart(namesakes))}
          />
          <Button
            label={isPair ? "Yes, join" : "Join"}
            className="grow"
            disabled={chosen.length < 2}
            onPress={() => settle(joining(chosen))}
          />
        </SideBySide>
      </View>
    </BandedPanel>
  );
}
