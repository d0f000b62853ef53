import { createStore } from "zustand/vanilla";
import { DEFAULT_SETUP } from "../../core/cricket/index.js";
import { createLiveApi } from "../api/liveApi.js";
import { SERVER_URL } from "../config/serverUrl.js";
import { onOtherTabWrite, onWake } from "./hostEvents";
import { createFollower } from "./live/follower.js";
import { createPublisher } from "./live/publisher.js";
import { deviceStorage } from "./storage/deviceStorage.js";
import { createMatchLibrary } from "./storage/matchLibrary.js";
import { createOutbox } from "./storage/outbox.js";
import { createSettingsStore } from "./storage/settingsStore.js";

/** All of the app that runs outside React. `api` is null when there is no server. */
export function createServices({
  storage = deviceStorage,
  api = SERVER_URL && createLiveApi(SERVER_URL),
} = {}) {
  const outbox = createOutbox(storage);
  const settings = createSettingsStore(storage);
  const matches = createMatchLibrary({ storage, outbox });
  const publisher = createPublisher({ api, matches, outbox });

  return {
    api,
    settings,
    matches,
    publisher,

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
      publisher.resume();
      const stops = [
        publisher.stop,
        onWake(publisher.resume),
        onOtherTabWrite(matches.otherTabWrote),
        onOtherTabWrite(settings.otherTabWrote),
      ];
      return () => stops.forEach((each) => each());
    },
  };
}
