import { useRef, useState } from "react";
import { View } from "react-native";
import { countText } from "../../../../core/cricket/index.js";
import { gainedList, readList, tickedNames } from "../../../../core/people/pastedList.js";
import {
  Button,
  Label,
  Notice,
  Sheet,
  SheetPage,
  useTextScale,
} from "../../../components/index.js";
import { Chip, Confirmation, Field } from "../../../components/forms/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import TickRow from "./TickRow.js";

/** Keys each line by its name, so that a tick made by hand outlasts a change to the text. */
function withTicks(lines, ticks) {
  const seen = new Map();
  return lines.map((line) => {
    seen.set(line.name, (seen.get(line.name) ?? 0) + 1);
    const key = `${seen.get(line.name)} ${line.name}`;
    return { ...line, key, isTicked: !line.error && (ticks[key] ?? line.isTicked) };
  });
}

/**
 * Takes a list, and shows each line with a tick. Nothing changes until its button is tapped.
 * - title, subtitle, noun: its headings, and what one line is
 * - text: what has been pasted already
 * - reading: the options of `readList`
 * - problemWith(names), warningFor(names): why they cannot be used, and what using them would lose
 * - onUse(names, lines), onClose: the first gets what is ticked, and must close the sheet
 */
export default function PasteSheet({
  title = "Paste a list",
  subtitle,
  noun = "name",
  text: pasted = "",
  reading,
  problemWith,
  warningFor,
  onUse,
  onClose,
}) {
  const field = useRef(null);
  const [text, setText] = useState(pasted);
  const [ticks, setTicks] = useState({});
  const [isLeaving, setIsLeaving] = useState(false);
  const read = readList(text, reading);
  const lines = withTicks(read.lines ?? [], ticks);
  const names = tickedNames(lines);
  const problem = names.length > 0 && problemWith?.(names);
  const warning = names.length > 0 && warningFor?.(names);
  const isBlank = text.trim() === "";
  const leave = () => (isBlank ? onClose() : setIsLeaving(!isLeaving));

  function change(changed) {
    // The keyboard would cover the ticks. A list that is being typed only gains a letter at a time.
    if (changed.length > text.length + 2 && isBlank && gainedList("", changed))
      field.current.blur();
    setText(changed);
  }
  const tickAll = (isTicked) =>
    setTicks(Object.fromEntries(lines.map(({ key }) => [key, isTicked])));
  const areAllTicked = lines.every(({ isTicked, error }) => isTicked || error);

  // Under large text it would fill the sheet from the footer, so it scrolls.
  const isLarge = useTextScale() >= LARGE_TEXT;
  const caution = Boolean(warning) && !problem && <Notice text={warning} tint="caution" />;
  const footer = (
    <>
      {Boolean(problem) && <Notice text={problem} />}
      {!isLarge && caution}
      <Button
        label={names.length > 0 ? `Use ${countText(names.length, noun)}` : `No ${noun}s ticked`}
        disabled={names.length === 0 || Boolean(problem)}
        onPress={() =>
          onUse(
            names,
            lines.filter(({ isTicked }) => isTicked)
          )
        }
      />
    </>
  );
  return (
    <Sheet onDismiss={leave}>
      {isLeaving ? (
        <Confirmation
          title="Throw this list away?"
          text="You have not used it yet."
          label="Throw away"
          onConfirm={onClose}
          onClose={leave}
        />
      ) : (
        <SheetPage title={title} subtitle={subtitle} onClose={leave} footer={!isBlank && footer}>
          {isLarge && caution}
          <Field
            ref={field}
            label="List"
            value={text}
            error={isBlank ? undefined : read.error}
            multiline
            style={{ height: lines.length > 0 ? 76 : 144 }}
            textAlignVertical="top"
            autoFocus={isBlank}
            selectTextOnFocus={false}
            onChangeText={change}
          />
          {lines.length === 0 ? (
            <Label variant="caption" tone="soft">
              {`Paste the message here, or type one ${noun} on each line.`}
            </Label>
          ) : (
            <View>
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Label variant="label" tone="soft">{`Tick the ${noun}s`}</Label>
                <Chip
                  label={areAllTicked ? "Tick none" : "Tick all"}
                  onPress={() => tickAll(!areAllTicked)}
                />
              </View>
              {lines.map(({ key, ...line }) => (
                <TickRow
                  key={key}
                  {...line}
                  onPress={() => setTicks({ ...ticks, [key]: !line.isTicked })}
                />
              ))}
            </View>
          )}
        </SheetPage>
      )}
    </Sheet>
  );
}
