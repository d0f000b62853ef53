import { View } from "react-native";
import { LISTS, leadersIn } from "../text.js";
import BandedPanel from "./BandedPanel.js";
import PlayerRow, { ROW } from "./PlayerRow.js";

/** The first ten of each list, for an image. Props: players, and `lists` for other than the usual. */
export default function Leaders({ players, lists }) {
  return leadersIn(players, lists).map(({ list, rows }) => (
    <BandedPanel key={list} title={LISTS[list].title}>
      {rows.map((row) => (
        <View key={row.player.id} className={`${ROW} border-t border-line`}>
          <PlayerRow {...row} list={list} isWide />
        </View>
      ))}
    </BandedPanel>
  ));
}
