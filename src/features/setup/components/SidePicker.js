import { View } from "react-native";
import { TEAMS, countText, isNamed, teamOf } from "../../../../core/cricket/index.js";
import { isCalled, rememberedAs, shorterSide } from "../../../../core/people/index.js";
import { Icon, Label, ScrollBody, Tappable, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { lastPlayedText } from "../../people/index.js";
import SideBadge from "./SideBadge.js";

const TIGHT_IN_A_TILE = /[^\s-]{11}/;
const WIDER_THAN_A_TILE = /[^\s-]{14}/;
const TILES = {
  A: "border-primary bg-tint",
  B: "border-second-side bg-second-tint",
  away: "border-dashed border-edge",
};

function SideCount({ team, name, lineup }) {
  const unnamed = lineup.filter((place) => !isNamed(place)).length;
  const isLarge = useTextScale() >= LARGE_TEXT;
  return (
    <View
      accessible
      role="status"
      aria-label={`${name}: ${countText(lineup.length, "player")}`}
      className="flex-1 flex-row items-center gap-2"
    >
      <SideBadge team={team} />
      <Label variant="title">{String(lineup.length)}</Label>
      {!isLarge && (
        <View className="flex-1 items-start">
          <Label variant="small" className="max-w-full">
            {name}
          </Label>
          {unnamed > 0 && <Label variant="caption" tone="soft">{`${unnamed} with no name`}</Label>}
        </View>
      )}
    </View>
  );
}

function Tile({ label, detail, look, mark, ...props }) {
  const isLarge = useTextScale() >= LARGE_TEXT;
  return (
    <View className={`p-[3px] ${isLarge || WIDER_THAN_A_TILE.test(label) ? "w-full" : "w-1/2"}`}>
      <Tappable
        label={label}
        className={`min-h-11 grow flex-row items-center gap-1.5 rounded-xl border px-1.5 ${look}`}
        {...props}
      >
        {mark}
        <View className="flex-1 items-start">
          <Label variant={TIGHT_IN_A_TILE.test(label) ? "small" : "label"} className="max-w-full">
            {label}
          </Label>
          {detail && (
            <Label variant="caption" tone="soft">
              {detail}
            </Label>
          )}
        </View>
      </Tappable>
    </View>
  );
}

/**
 * Every name on one screen, under both sides' counts.
 * Props: context (core/people/whoIsWho.js), picking (`useSidePicking`), lead, footer, onNewName.
 */
export default function SidePicker({ context, picking, lead, footer, onNewName }) {
  const { teams, lineups } = context;
  const { names } = picking;
  const isLarge = useTextScale() >= LARGE_TEXT;

  function nameTile(pick) {
    const team = pick.id && teamOf(pick.id);
    const remembered = rememberedAs(context, pick.person);
    // Namesakes of two teams need only those to tell them apart.
    const namesakes = names.filter(isCalled(pick.name)).filter((one) => one.person !== pick.person);
    const isTeammate = ({ person }) => rememberedAs(context, person)?.team === remembered.team;
    const detail =
      remembered &&
      namesakes.length > 0 &&
      (namesakes.some(isTeammate) ? lastPlayedText(remembered) : remembered.team);
    return (
      <Tile
        key={pick.key}
        label={pick.name}
        detail={detail}
        hint={teams[team] ?? "Away"}
        aria-describedby={`side-${team ?? "away"}`}
        look={TILES[team ?? "away"]}
        mark={<SideBadge team={team} />}
        onPress={() => picking.tap(pick)}
      />
    );
  }
  const actionTile = (label, icon, onPress) => (
    <Tile
      label={label}
      look="border-key-line bg-card"
      mark={<Icon name={icon} size={24} tone="primary" />}
      onPress={onPress}
    />
  );

  return (
    <>
      <View className="flex-row gap-2 border-b border-line px-4 py-2">
        {TEAMS.map((team) => (
          <SideCount key={team} team={team} name={teams[team]} lineup={lineups[team]} />
        ))}
      </View>
      <ScrollBody footer={footer}>
        {lead}
        {isLarge && <Label tone="soft">{`A is ${teams.A}. B is ${teams.B}.`}</Label>}
        <View role="group" aria-label="Names" className="-m-[3px] flex-row flex-wrap">
          {names.map(nameTile)}
          {shorterSide(lineups) && actionTile("New name", "add", onNewName)}
          {picking.more && actionTile("More names", "ellipsis-horizontal", picking.showMore)}
        </View>
      </ScrollBody>
      <View className="hidden">
        {Object.entries({ ...teams, away: "Away" }).map(([side, name]) => (
          <Label key={side} id={`side-${side}`}>
            {name}
          </Label>
        ))}
      </View>
    </>
  );
}
