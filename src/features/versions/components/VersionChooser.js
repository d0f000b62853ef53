import { useState } from "react";
import { headlineOf, scoreboardOf } from "../../../../core/cricket/index.js";
import { rivalsOf } from "../../../../core/record/copies.js";
import { firstDifference } from "../../../../core/record/difference.js";
import { Label, Screen, ScrollBody, Sheet } from "../../../components/index.js";
import { Confirmation } from "../../../components/forms/index.js";
import VersionCard from "./VersionCard.js";

function titleOf(index, count) {
  if (index === 0) return "On this device";
  return count === 2 ? "The other copy" : `Other copy ${index}`;
}

function question(difference) {
  const agreed = difference?.after ? ` They are the same up to ${difference.after}.` : "";
  return `This match was changed in two places.${agreed} Which is right?`;
}

/** Asks which version of a match to keep. Props: match, saved. */
export default function VersionChooser({ match, saved }) {
  // The match as it was tapped, since a choice must not fall on a version that came later.
  const [picked, setPicked] = useState(null);
  const versions = [match, ...rivalsOf(match)];
  const difference = firstDifference(versions);
  const lead = difference?.after ? "Then: " : "";

  const close = () => setPicked(null);
  function keep(index) {
    close();
    saved.choose(match, index);
  }
  const asked = picked?.match === match ? picked.index : null;
  const sheet = asked !== null && (
    <Sheet onDismiss={close}>
      <Confirmation
        title="Keep this one?"
        text={`${headlineOf(scoreboardOf(versions[asked]))}\n\nThe other score will be gone from this device. This cannot be undone.`}
        label="Keep"
        onClose={close}
        onConfirm={() => keep(asked)}
      />
    </Sheet>
  );
  return (
    <Screen title="Two versions" sheet={sheet}>
      <ScrollBody>
        <Label>{question(difference)}</Label>
        {versions.map((version, index) => (
          <VersionCard
            key={index}
            version={version}
            title={titleOf(index, versions.length)}
            difference={difference && lead + (difference.texts[index] ?? "Nothing more")}
            onKeep={() => setPicked({ match, index })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
