import { PLACE_ID, teamOf } from "../../../../core/cricket/sides.js";
import { personKey, teamKey } from "../../../../core/people/keys.js";
import { Loadable, Placeholder, Screen } from "../../../components/index.js";
import { useRoster } from "../../../hooks/useRoster.js";
import { useFollowedMatch } from "../../following/index.js";
import { PlayerPage } from "../../players/index.js";
import { useFollowedSeries } from "../hooks/useFollowedSeries.js";
import FollowingLine from "./FollowingLine.js";
import NoSeries from "./NoSeries.js";
import WithFigures from "./WithFigures.js";

const UNLISTED = { isListed: false };

function NoFigures({ name }) {
  return (
    <Placeholder
      icon="person-outline"
      title={name ? `Nothing to show for ${name} yet` : "Nothing to show for this player"}
      hint="A named player's runs and wickets count when the match ends."
    />
  );
}

/** A match sends who is who only once it ends. Till then, it is the team's one player of that name. */
function ByName({ code, place, plan, team, people, children }) {
  const { snapshot, connection } = useFollowedMatch(code, UNLISTED);
  const name = snapshot?.players?.[place];
  const isThem = (one) =>
    [one.name, one.typed].some((each) => personKey(each) === personKey(name)) &&
    (plan.sidesChange || teamKey(one.team) === teamKey(team));
  const found = name ? people.filter(({ appearances }) => appearances.some(isThem)) : [];
  return (
    <Loadable loading={!snapshot && connection === "connecting"}>
      {found.length === 1 ? children(found[0]) : <NoFigures name={name} />}
    </Loadable>
  );
}

function Figures({ following: { view, standings }, match, place: placeId, onMatch }) {
  const { plan, digests, matches } = standings;
  const roster = useRoster(digests, plan);
  const codeOf = (id) => view.rows.find((row) => row.id === id).code;
  const pageOf = (person) => (
    <PlayerPage
      person={person}
      shown={person}
      seriesId={plan.id}
      onMatch={({ id }) => onMatch(codeOf(id))}
    />
  );
  const digest = matches.find((each) => each.digest.id === match)?.digest;
  if (!digest || !PLACE_ID.test(placeId)) return <NoFigures />;
  const place = digests.includes(digest) && digest.places.find(({ id }) => id === placeId);
  if (place) {
    const person = roster.personAt(digest, place);
    return person ? pageOf(person) : <NoFigures name={place.name} />;
  }
  const team = digest.teams[teamOf(placeId)];
  return (
    <ByName code={codeOf(match)} place={placeId} plan={plan} team={team} people={roster.people}>
      {pageOf}
    </ByName>
  );
}

/**
 * A player's figures in a series that is being watched.
 * - code: the series'
 * - match, place: the ids of one of their matches, and of their place in it
 * - onMatch(code): one of their matches was tapped
 */
export default function FollowedPlayer({ code, ...props }) {
  const following = useFollowedSeries(code, { wantsFigures: true, ...UNLISTED });
  const isShown = Boolean(following.standings) && !following.deleted;
  return (
    <Screen
      title="Player"
      subtitle={isShown && <FollowingLine code={code} following={following} />}
    >
      {isShown ? (
        <WithFigures state={following.figuresState}>
          <Figures following={following} {...props} />
        </WithFigures>
      ) : (
        <NoSeries following={following} />
      )}
    </Screen>
  );
}
