import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { fixtureText } from "../../../../core/cricket/index.js";
import { hasRivals } from "../../../../core/record/copies.js";
import { Button, Notice, Row } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { dayAndTime } from "../../../utils/dates.js";
import { matchesText } from "../../matches/index.js";
import { noticeFor } from "../report.js";

const MOST_LISTED = 10;

const withVerdict = (wanted, { merged = [] }) => merged.filter(({ verdict }) => verdict === wanted);

/** Asks about each match with two versions in turn, until the user leaves one for later. */
function useAskingAboutVersions(report) {
  const { matches } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const asked = useRef(new Set());
  useEffect(() => {
    const next = withVerdict("rival", report).find(({ id }) => {
      const { match, status } = matches.open(id).view.getState();
      return match ? hasRivals(match) : status === "loading";
    });
    if (!isFocused || !next || asked.current.has(next)) return;
    asked.current.add(next);
    navigation.navigate("Versions", { id: next.id });
  }, [isFocused, report, matches, navigation]);
}

/** What a file did, and the questions that it leaves. Props: report. */
export default function BackupReport({ report }) {
  const { backup } = useServices();
  useAskingAboutVersions(report);
  const deleted = withVerdict("deleted", report);
  const bringBack = (some) => backup.bringBack(some.map(({ id }) => id));
  return (
    <>
      <Notice {...noticeFor(report)} onDismiss={backup.dismissReport} />
      {deleted.slice(0, MOST_LISTED).map((match) => (
        <Row
          key={match.id}
          label={`Bring back ${fixtureText(match.teams)}`}
          detail={dayAndTime(match.createdAt)}
          icon="arrow-undo-outline"
          onPress={() => bringBack([match])}
        />
      ))}
      {deleted.length > 1 && (
        <Button
          label={`Bring back all ${matchesText(deleted.length)}`}
          variant="outline"
          onPress={() => bringBack(deleted)}
        />
      )}
    </>
  );
}
