import { createLiveApi } from "../api/liveApi.js";
import { SERVER_URL } from "../config/serverUrl.js";
import { confirmClosing, onBackground, onWake } from "./hostEvents";
import { createFollowedMatches } from "./live/followedMatches.js";
import { createFollower } from "./live/follower.js";
import { openDeviceStorage } from "./storage/deviceStorage";
import { CHANNELS } from "./storage/keys.js";
import { createSaver } from "./storage/saver.js";
import { createSettingsStore } from "./storage/settingsStore.js";

/** What it takes to follow a match. `api` is null when there is no server. */
export function createViewerServices({
  storage = openDeviceStorage(),
  api = SERVER_URL && createLiveApi(SERVER_URL),
} = {}) {
  const saver = createSaver(storage);
  const settings = createSettingsStore(saver);
  const followed = createFollowedMatches({ api, storage });

  return {
    api,
    followed,
    saver,
    settings,
    storage,

    sharesAnything: async () => (await storage.namesUnder(CHANNELS).catch(() => [])).length > 0,

    /** A follower whose `run` starts it and returns a function that stops it. */
    follow(code, served, { isListed = true } = {}) {
      const { view, start, stop, reconnect } = createFollower({ api, code, served });
      const list = (now) => isListed && followed.note(code, now);
      function run() {
        start();
        list(view.getState());
        const stops = [stop, onWake(reconnect), view.subscribe(list)];
        return () => stops.forEach((each) => each());
      }
      return { view, reconnect, run };
    },

    /** Loads the settings and keeps changes saved. Returns a function that stops it. */
    run() {
      settings.sync();
      const stops = [
        onWake(saver.flush),
        onBackground(saver.flush),
        confirmClosing(saver.hasUnsavedChanges),
        storage.onOtherTabWrite(saver.otherTabWrote),
        storage.onOtherTabWrite(followed.otherTabWrote),
      ];
      return () => stops.forEach((each) => each());
    },
  };
}
