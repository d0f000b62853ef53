import { Row, SheetPage } from "../../../components/index.js";

const END_NAMES = { "keepers-end": "Keeper's end", "bowlers-end": "Bowler's end" };

export default function WhichEndStep({ page, enter, outcome }) {
  return (
    <SheetPage {...page} title="At which end?" subtitle="The new batter comes in at that end">
      {Object.entries(END_NAMES).map(([end, name]) => (
        <Row
          key={end}
          label={name}
          className="min-h-14"
          onPress={() => enter({ ...outcome, end })}
        />
      ))}
    </SheetPage>
  );
}
