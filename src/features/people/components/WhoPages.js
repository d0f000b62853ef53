// The question about doubtful names. A `doubt` is a meaning with no answer (core/people/whoIsWho.js).
import { useState } from "react";
import { View } from "react-native";
import { teamOf } from "../../../../core/cricket/index.js";
import { SOMEONE_NEW } from "../../../../core/people/index.js";
import { Button, Label, Row, SheetPage, SideBySide } from "../../../components/index.js";
import { Chip } from "../../../components/forms/index.js";
import { lastPlayedText } from "../text.js";

function answersTo({ options }, teams) {
  const described = options.map(({ key, remembered, place }) =>
    remembered
      ? { key, label: `Same ${remembered.name}`, detail: lastPlayedText(remembered) }
      : { key, label: `Same ${place.name}`, detail: `Also in ${teams[teamOf(place.id)]} today` }
  );
  return [...described, { key: SOMEONE_NEW, label: "Someone new" }];
}

/**
 * For one name, where a tap answers. Other props go to SheetPage.
 * Props: doubt, teams, onAnswer(key), and `first`, an answer to put above the doubt's own.
 */
export function WhoIsItPage({ doubt, teams, first, onAnswer, ...page }) {
  const { id, name } = doubt.place;
  return (
    <SheetPage {...page} title={`Who is ${name}?`} subtitle={teams[teamOf(id)]}>
      {[first ?? [], answersTo(doubt, teams)].flat().map(({ key, label, detail }) => (
        <Row key={key} label={label} detail={detail} onPress={() => onAnswer(key)} />
      ))}
    </SheetPage>
  );
}

/** For a whole line-up. Props: doubts, teams, onAnswer(keys by place), and those of SheetPage. */
export function WhoAreTheyPage({ doubts, teams, onAnswer, ...page }) {
  const [tapped, setTapped] = useState({});
  const answerTo = ({ place, likely }) => tapped[place.id] ?? likely;
  const open = doubts.filter((doubt) => !answerTo(doubt));
  const finish = (otherwise) => () =>
    onAnswer(
      Object.fromEntries(doubts.map((each) => [each.place.id, answerTo(each) ?? otherwise(each)]))
    );
  const shared = open.find(({ options }) => options.length > 1);
  const which = open.length === doubts.length ? "All" : "The rest";

  const footer =
    open.length === 0 ? (
      <Button label="Done" onPress={finish()} />
    ) : (
      <>
        {shared && (
          <Label variant="caption" tone="soft">{`Tap which ${shared.place.name} this is.`}</Label>
        )}
        <SideBySide>
          <Button
            label={`${which} are new`}
            variant="outline"
            className="grow"
            onPress={finish(() => SOMEONE_NEW)}
          />
          <Button
            label={`${which} are the same`}
            className="grow"
            disabled={Boolean(shared)}
            onPress={finish(({ options }) => options[0].key)}
          />
        </SideBySide>
      </>
    );
  return (
    <SheetPage
      {...page}
      title="The same people?"
      subtitle="You have used these names before."
      footer={footer}
    >
      {doubts.map((doubt) => {
        const { id, name } = doubt.place;
        const title = `${name} · ${teams[teamOf(id)]}`;
        return (
          <View key={id} role="radiogroup" aria-label={title} className="gap-1 pb-2">
            <Label variant="label">{title}</Label>
            <View className="flex-row flex-wrap gap-2">
              {answersTo(doubt, teams).map(({ key, ...answer }) => (
                <Chip
                  key={key}
                  {...answer}
                  role="radio"
                  chosen={key === answerTo(doubt)}
                  aria-checked={key === answerTo(doubt)}
                  className="max-w-full grow"
                  onPress={() => setTapped({ ...tapped, [id]: key })}
                />
              ))}
            </View>
          </View>
        );
      })}
    </SheetPage>
  );
}
