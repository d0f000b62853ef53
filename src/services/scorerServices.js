import { createBackup } from "./backup/backup.js";
import { copiesFromRelease2 } from "./copies/fromRelease2.js";
import { createInbox } from "./copies/inbox.js";
import { createDigestStore } from "./digests/digestStore.js";
import { onBackground, onWake } from "./hostEvents";
import { createHandOver } from "./live/handOver.js";
import { createPublisher } from "./live/publisher.js";
import { newId } from "./randomIds.js";
import { createPlanStore } from "./series/planStore.js";
import { createSeriesMatches } from "./series/seriesMatches.js";
import { createSeriesDraft } from "./series/seriesDraft.js";
import { createSharedSeries } from "./series/sharedSeries.js";
import { createMatchDraft } from "./storage/matchDraft.js";
import { createMatchLibrary } from "./storage/matchLibrary.js";
import { createOutbox } from "./storage/outbox.js";
import { outboxFromRelease1 } from "./storage/outboxFromRelease1.js";
import { createPeopleStore } from "./storage/peopleStore.js";
import { createStorageRisk } from "./storage/storageRisk.js";

/** What it takes to score, on top of viewerServices.js. */
export function createScorerServices({ api, storage, saver, settings, followed, follow }) {
  const outbox = createOutbox({ storage, saver });
  const matches = createMatchLibrary({ storage, saver, outbox });
  const storageRisk = createStorageRisk({ storage, matches });
  const matchDraft = createMatchDraft(saver);
  const digests = createDigestStore({ storage, matches });
  const people = createPeopleStore({ saver, digests });
  const plans = createPlanStore({ storage, saver, outbox });
  const seriesDraft = createSeriesDraft(saver);
  const publisher = createPublisher({ api, saver, matches, plans, outbox });
  const inbox = createInbox({ storage, matches, outbox });
  const companions = { ...people.companions, plans: plans.companion };
  const handOver = createHandOver({ api, storage, matches, inbox, outbox });
  const seriesMatches = createSeriesMatches({ matches, plans });
  const sharedSeries = createSharedSeries({
    ...{ api, storage, matches, digests, plans, seriesMatches },
    ...{ inbox, handOver, publisher, people, followed },
    follow: (code) => follow(code, undefined, { isListed: false }),
  });
  let upgrade;

  return {
    digests,
    storageRisk,
    matches,
    matchDraft,
    people,
    plans,
    publisher,
    seriesMatches,
    sharedSeries,
    seriesDraft,
    backup: createBackup({ matches, inbox, companions, upgraded: () => upgrade }),
    handOver,

    /** Loads what is stored and starts publishing. Returns a function that stops it. */
    run() {
      settings.identify(newId);
      matchDraft.sync();
      people.sync();
      plans.loaded();
      seriesDraft.sync();
      matches.refresh();
      const stops = [
        publisher.run(),
        sharedSeries.run(),
        onWake(publisher.resume),
        storageRisk.run(),
        onBackground(publisher.flush),
        storage.onOtherTabWrite(plans.otherTabWrote),
        storage.onOtherTabWrite(matches.otherTabWrote),
      ];
      const listed = outboxFromRelease1({ storage, saver, outbox });
      listed.then(publisher.resume, publisher.resume);
      // What cannot be done now is tried again at the next launch.
      upgrade = listed.then(() => copiesFromRelease2({ storage, matches, inbox })).catch(() => {});
      return () => stops.forEach((each) => each());
    },
  };
}
