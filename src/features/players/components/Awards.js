import { useState } from "react";
import { View } from "react-native";
import { AWARDS, awardsOf, ranked } from "../../../../core/people/figures.js";
import {
  Icon,
  IconButton,
  Label,
  Panel,
  Sheet,
  SheetPage,
  Tappable,
  useTextScale,
} from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { useOpenPlayer } from "../hooks/useOpenPlayer.js";
import { AWARD_REASONS, clubOf } from "../text.js";
import PersonPicker from "./PersonPicker.js";

const ICONS = { player: "trophy", batter: "flash", bowler: "cricket-ball", fielder: "hand-left" };
// A longer word does not fit beside the icon and the pencil in the larger type.
const LONG_WORD = /\S{13}/;
const WINNER = "min-w-0 flex-1 flex-row items-center gap-3 p-3";

function Winner({ award, title, player }) {
  const isLarge = useTextScale() >= LARGE_TEXT;
  const isMain = award === "player";
  const isBig = isMain && !isLarge && !LONG_WORD.test(player?.name ?? "");
  const club = player && clubOf(player);
  return (
    <>
      {!isLarge && (
        <View
          className={`size-12 items-center justify-center rounded-full ${isMain ? "bg-primary" : "bg-tint"}`}
        >
          <Icon name={ICONS[award]} size={24} tone={isMain ? "onPrimary" : "primary"} />
        </View>
      )}
      <View className="min-w-0 flex-1">
        <Label variant="small" tone="primary">
          {title}
        </Label>
        <Label variant={isBig ? "title" : "heading"} tone={player ? "ink" : "soft"}>
          {player?.name ?? "Nobody yet"}
        </Label>
        {club && <Label variant="caption">{club}</Label>}
        {player && (
          <Label variant="caption" tone="soft">
            {AWARD_REASONS[award](player.figures)}
          </Label>
        )}
      </View>
    </>
  );
}

/**
 * A series' awards. Props: players, plan, and onChoose(award) for its organiser. One that
 * `isPicture` has nothing to tap, and leaves out an award that nobody has.
 */
export default function Awards({ players, plan, onChoose, isPicture = false }) {
  const open = useOpenPlayer(plan.id);
  const shown = awardsOf(players, plan.awards).filter(({ player }) => player || !isPicture);
  return shown.map((one) => (
    <Panel key={one.award} testID={`award-${one.award}`} className="flex-row items-center">
      {one.player && !isPicture ? (
        <Tappable onPress={() => open(one.player)} className={WINNER}>
          <Winner {...one} />
        </Tappable>
      ) : (
        <View className={WINNER}>
          <Winner {...one} />
        </View>
      )}
      {onChoose && !isPicture && (
        <IconButton
          icon="pencil"
          tone="soft"
          label={`Change ${one.title.toLowerCase()}`}
          onPress={() => onChoose(one.award)}
        />
      )}
    </Panel>
  ));
}

/** Names someone for one award. Props: players, plan, award, onChange({ awards }), onClose. */
export function AwardSheet({ players, plan, award, onChange, onClose }) {
  const [search, setSearch] = useState("");
  const { title, player, suggested } = awardsOf(players, plan.awards).find(
    (one) => one.award === award
  );
  function choose(person) {
    // Going back to the suggestion lets it follow the matches again.
    onChange({ awards: { ...plan.awards, [award]: person === suggested ? null : person.id } });
    onClose();
  }
  const detailOf = (person) =>
    [person === suggested && "The app's pick", clubOf(person), AWARD_REASONS[award](person.figures)]
      .filter(Boolean)
      .join(" · ");
  return (
    <Sheet onDismiss={onClose}>
      <SheetPage title={title} onClose={onClose}>
        <PersonPicker
          people={ranked(players, AWARDS[award].list)}
          search={search}
          onSearch={setSearch}
          detailOf={detailOf}
          chosen={player}
          onChoose={choose}
        />
      </SheetPage>
    </Sheet>
  );
}
