import { View } from "react-native";
import { PLAYER_OF_THE_MATCH, playerOfTheMatchText } from "../../../../core/cricket/reading.js";
import { Icon, Label, PANEL, Panel, Tappable, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";

const ROW = "min-h-12 flex-row items-center gap-3 px-3 py-2";

/** Props: board, and for the scorer, onChange(), which also makes it show while there is nobody. */
export default function PlayerOfTheMatch({ board, onChange }) {
  const isLarge = useTextScale() >= LARGE_TEXT;
  const player = board.playerOfTheMatch;
  const canChange = onChange && board.result && board.mode === "detailed";
  if (!player && !canChange) return null;
  const content = (
    <>
      {!isLarge && <Icon name="medal" size={24} tone="chase" />}
      <View className="min-w-0 flex-1">
        <Label variant="small" tone="soft">
          {PLAYER_OF_THE_MATCH}
        </Label>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Label variant="heading" className="max-w-full">
            {player?.name ?? "Nobody yet"}
          </Label>
          {Boolean(player?.figures) && <Label className="max-w-full">{player.figures}</Label>}
        </View>
      </View>
    </>
  );
  return canChange ? (
    <Tappable
      testID="player-of-the-match"
      label={playerOfTheMatchText(board) ?? PLAYER_OF_THE_MATCH}
      hint="Choose someone else"
      onPress={onChange}
      className={`${ROW} ${PANEL}`}
    >
      {content}
      <Icon name="pencil" size={20} tone="soft" />
    </Tappable>
  ) : (
    <Panel testID="player-of-the-match" accessible className={ROW}>
      {content}
    </Panel>
  );
}
