import { View } from "react-native";
import BoardText from "./BoardText.js";

const KINDS = {
  live: { box: "bg-wicket", tone: "onFill" },
  doubt: { box: "bg-wide", tone: "onWide" },
  still: { box: "bg-extra-key", tone: "ink" },
  freeHit: { box: "bg-noball", tone: "onFill" },
};

/** A word or two on a colour. Props: label, kind (a key of KINDS), size. */
export default function Flag({ label, kind, size = 20 }) {
  const { box, tone } = KINDS[kind];
  return (
    <View testID={`flag-${kind}`} className={`justify-center rounded-md px-3 py-0.5 ${box}`}>
      <BoardText size={size} tone={tone}>
        {label}
      </BoardText>
    </View>
  );
}

/** A free hit and double runs, while they are on. Props: board, size. */
export function NextBallFlags({ board, size }) {
  return (
    <>
      {board.freeHit && <Flag label="Free hit" kind="freeHit" size={size} />}
      {board.double && <Flag label={`×2 ${board.double}`} kind="doubt" size={size} />}
    </>
  );
}
