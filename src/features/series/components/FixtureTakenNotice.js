import { Notice } from "../../../components/index.js";
import { useMembership } from "../../../hooks/useMembership.js";
import { useSeries } from "../hooks/useSeries.js";

function Taken({ match: { id, filing } }) {
  const { standings } = useSeries(filing.series);
  const fixture = standings?.fixtures.find((each) => each.id === filing.fixture);
  const isOther = ({ digest }) =>
    digest.id !== id && !["setup", "abandoned"].includes(digest.state);
  if (!fixture?.games.some(isOther)) return null;
  const what = fixture.state === "over" ? "already scored" : "started";
  return (
    <Notice tint="caution" text={`Another phone has ${what} this fixture.`} className="mx-4 mb-2" />
  );
}

/** Tells a match that is about to start that its shared series has another for its fixture. Props: match. */
export default function FixtureTakenNotice({ match }) {
  return useMembership(match) && match.filing.fixture ? <Taken match={match} /> : null;
}
