import { Row, SheetPage } from "../../../components/index.js";

export default function WhoIsOutStep({ page, match, flow, delivery, outcome }) {
  const batters = { Striker: delivery.striker, "Non-striker": delivery.nonStriker };
  return (
    <SheetPage {...page} title="Who is out?">
      {Object.entries(batters).map(([part, out]) => (
        <Row
          key={part}
          label={match.names[out]}
          detail={part}
          className="min-h-14"
          onPress={() => flow.push({ name: "whichEnd", outcome: { ...outcome, out } })}
        />
      ))}
    </SheetPage>
  );
}
