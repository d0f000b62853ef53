import { createLiveApi } from "../api/liveApi.js";
import { SERVER_URL } from "../config/serverUrl.js";
import { createBackup } from "./backup/backup.js";
import { copiesFromRelease2 } from "./copies/fromRelease2.js";
import { createInbox } from "./copies/inbox.js";
import { createDigestStore } from "./digests/digestStore.js";
import { confirmClosing, onBackground, onWake } from "./hostEvents";
import { createFollowedMatches } from "./live/followedMatches.js";
import { createFollower } from "./live/follower.js";
import { createHandOver } from "./live/handOver.js";
import { createPublisher } from "./live/publisher.js";
import { createPlanStore } from "./series/planStore.js";
import { createSeriesMatches } from "./series/seriesMatches.js";
import { createSeriesDraft } from "./series/seriesDraft.js";
import { createSharedSeries } from "./series/sharedSeries.js";
import { openDeviceStorage } from "./storage/deviceStorage";
import { createMatchDraft } from "./storage/matchDraft.js";
import { createMatchLibrary } from "./storage/matchLibrary.js";
import { createOutbox } from "./storage/outbox.js";
import { outboxFromRelease1 } from "./storage/outboxFromRelease1.js";
import { createPeopleStore } from "./storage/peopleStore.js";
import { createSaver } from "./storage/saver.js";
import { createSettingsStore } from "./storage/settingsStore.js";
import { createStorageRisk } from "./storage/storageRisk.js";

/** All of the app that runs outside React. `api` is null when there is no server. */
export function createServices({
  storage = openDeviceStorage(),
  api = SERVER_URL && createLiveApi(SERVER_URL),
} = {}) {
  const saver = createSaver(storage);
  const outbox = createOutbox({ storage, saver });
  const settings = createSettingsStore(saver);
  const matches = createMatchLibrary({ storage, saver, outbox });
  const storageRisk = createStorageRisk({ storage, matches });
  const matchDraft = createMatchDraft(saver);
  const digests = createDigestStore({ storage, matches });
  const people = createPeopleStore({ saver, digests });
  const plans = createPlanStore({ storage, saver, outbox });
  const seriesDraft = createSeriesDraft(saver);
  const publisher = createPublisher({ api, saver, matches, plans, outbox });
  const inbox = createInbox({ storage, matches, outbox });
  const followed = createFollowedMatches({ api, storage });
  const companions = { ...people.companions, plans: plans.companion };
  const handOver = createHandOver({ api, storage, matches, inbox, outbox });
  const seriesMatches = createSeriesMatches({ matches, plans });
  const sharedSeries = createSharedSeries({
    ...{ api, storage, matches, digests, plans, seriesMatches },
    ...{ inbox, handOver, publisher, people, followed },
    follow: (code) => follow(code, undefined, { isListed: false }),
  });
  let upgrade;

  /** A follower whose `run` starts it and returns a function that stops it. */
  function follow(code, served, { isListed = true } = {}) {
    const { view, start, stop, reconnect } = createFollower({ api, code, served });
    const list = (now) => isListed && followed.note(code, now);
    function run() {
      start();
      list(view.getState());
      const stops = [stop, onWake(reconnect), view.subscribe(list)];
      return () => stops.forEach((each) => each());
    }
    return { view, reconnect, run };
  }

  return {
    api,
    digests,
    followed,
    storage,
    storageRisk,
    saver,
    settings,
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

    follow,

    /** Loads what is stored and starts publishing. Returns a function that stops it. */
    run() {
      settings.sync();
      matchDraft.sync();
      people.sync();
      plans.loaded();
      seriesDraft.sync();
      matches.refresh();
      const stops = [
        publisher.run(),
        sharedSeries.run(),
        onWake(saver.flush),
        onWake(publisher.resume),
        storageRisk.run(),
        onBackground(saver.flush),
        onBackground(publisher.flush),
        confirmClosing(saver.hasUnsavedChanges),
        storage.onOtherTabWrite(saver.otherTabWrote),
        storage.onOtherTabWrite(plans.otherTabWrote),
        storage.onOtherTabWrite(followed.otherTabWrote),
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
