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
  const plans = createPlanStore({ storage, saver });
  const seriesDraft = createSeriesDraft(saver);
  const publisher = createPublisher({ api, saver, matches, outbox });
  const inbox = createInbox({ storage, matches, outbox });
  const followed = createFollowedMatches({ api, storage });
  const companions = { ...people.companions, plans: plans.companion };
  let upgrade;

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
    seriesMatches: createSeriesMatches({ matches, plans }),
    seriesDraft,
    backup: createBackup({ matches, inbox, companions, upgraded: () => upgrade }),
    handOver: createHandOver({ api, storage, matches, inbox, outbox }),

    /** A follower whose `run` starts it and returns a function that stops it. */
    follow(code, served) {
      const { view, start, stop, reconnect } = createFollower({ api, code, served });
      function run() {
        start();
        followed.note(code, view.getState());
        const stops = [stop, onWake(reconnect), view.subscribe((now) => followed.note(code, now))];
        return () => stops.forEach((each) => each());
      }
      return { view, reconnect, run };
    },

    /** Loads what is stored and starts publishing. Returns a function that stops it. */
    run() {
      settings.sync();
      matchDraft.sync();
      people.sync();
      plans.sync();
      seriesDraft.sync();
      matches.refresh();
      const stops = [
        publisher.run(),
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
