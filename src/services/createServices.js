import { createStore } from "zustand/vanilla";
import { DEFAULT_SETUP } from "../../core/cricket/index.js";
import { createLiveApi } from "../api/liveApi.js";
import { SERVER_URL } from "../config/serverUrl.js";
import { confirmClosing, onBackground, onWake } from "./hostEvents";
import { createFollower } from "./live/follower.js";
import { createHandOver } from "./live/handOver.js";
import { createPublisher } from "./live/publisher.js";
import { createSeriesIndex } from "./series/seriesIndex.js";
import { openDeviceStorage } from "./storage/deviceStorage";
import { createMatchLibrary } from "./storage/matchLibrary.js";
import { createOutbox } from "./storage/outbox.js";
import { outboxFromRelease1 } from "./storage/outboxFromRelease1.js";
import { createSaver } from "./storage/saver.js";
import { createSettingsStore } from "./storage/settingsStore.js";

/** All of the app that runs outside React. `api` is null when there is no server. */
export function createServices({
  storage = openDeviceStorage(),
  api = SERVER_URL && createLiveApi(SERVER_URL),
} = {}) {
  const saver = createSaver(storage);
  const outbox = createOutbox({ storage, saver });
  const settings = createSettingsStore(saver);
  const matches = createMatchLibrary({ storage, saver, outbox });
  const publisher = createPublisher({ api, matches, outbox });
  const seriesIndex = createSeriesIndex(storage);

  return {
    api,
    storage,
    saver,
    settings,
    matches,
    publisher,
    seriesIndex,
    handOver: createHandOver({ api, storage, matches }),

    /** What New Match holds so far, so that leaving it loses no typed name. */
    setupDraft: createStore(() => DEFAULT_SETUP),

    /** A follower whose `run` starts it and returns a function that stops it. */
    follow(code) {
      const { view, start, stop, reconnect } = createFollower({ api, code });
      function run() {
        start();
        const stops = [stop, onWake(reconnect)];
        return () => stops.forEach((each) => each());
      }
      return { view, reconnect, run };
    },

    /** Loads what is stored and starts publishing. Returns a function that stops it. */
    run() {
      settings.sync();
      matches.refresh();
      seriesIndex.sync();
      const stops = [
        publisher.run(),
        matches.onSaved(seriesIndex.note),
        onWake(saver.flush),
        onWake(publisher.resume),
        onBackground(saver.flush),
        onBackground(publisher.flush),
        confirmClosing(saver.hasUnsavedChanges),
        storage.onOtherTabWrite(saver.otherTabWrote),
        storage.onOtherTabWrite(matches.otherTabWrote),
      ];
      outboxFromRelease1({ storage, saver, outbox }).then(publisher.resume, publisher.resume);
      return () => stops.forEach((each) => each());
    },
  };
}
