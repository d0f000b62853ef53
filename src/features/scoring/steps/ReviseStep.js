import { useState } from "react";
import { View } from "react-native";
import { LIMITS, positionOf, readNumber, refusalOf } from "../../../../core/cricket/index.js";
import { Button, Field, SheetPage } from "../../../components/index.js";

/** New overs and, in a chase, a new target, as one entry. */
export default function ReviseStep({ page, match, flow }) {
  const innings = positionOf(match).current;
  const inChase = innings.target !== null;
  const [oversText, setOversText] = useState(String(innings.overs));
  const [targetText, setTargetText] = useState(String(innings.target));
  const overs = readNumber(oversText, LIMITS.overs);
  const target = inChase ? readNumber(targetText, LIMITS.target) : { value: null };
  const oversError =
    overs.error ?? refusalOf(match, { type: "revise", overs: overs.value })?.message;

  // A target that was left alone keeps following the 1st innings' total.
  const newTarget = target.value === innings.target ? null : target.value;
  const unchanged = overs.value === innings.overs && newTarget === null;
  const apply = () =>
    unchanged
      ? flow.close()
      : flow.choose({ type: "revise", overs: overs.value, target: newTarget });

  const field = { inputMode: "numeric", className: "flex-1" };
  return (
    <SheetPage {...page} title="Revise" subtitle={inChase ? "For this chase" : "For both innings"}>
      <View className="flex-row gap-3">
        <Field
          {...field}
          label="Overs"
          value={oversText}
          error={oversError}
          onChangeText={setOversText}
        />
        {inChase && (
          <Field
            {...field}
            label="Target"
            value={targetText}
            error={target.error}
            onChangeText={setTargetText}
          />
        )}
      </View>
      <Button label="Apply" disabled={Boolean(oversError ?? target.error)} onPress={apply} />
    </SheetPage>
  );
}
