import { getPathFromState } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { SERVER_URL } from "../config/serverUrl.js";

const tabs = { Batting: "batting", Bowling: "bowling", Summary: "summary", Balls: "balls" };

/** Each screen's address. server/webApp.js answers the same ones with the app's page. */
export const linking = {
  prefixes: [createURL("/"), SERVER_URL].filter(Boolean),
  // A hand-over key rides in the fragment, so that a reload never sends it to the server.
  getPathFromState: (...route) =>
    getPathFromState(...route).replace(/^(\/score\/\w+)\?key=/, "$1#"),
  config: {
    initialRouteName: "Home",
    screens: {
      Home: "",
      NewMatch: "new",
      Join: { path: "join", alias: ["watch"] },
      KeepSafe: "settings/keep-safe",
      Settings: "settings",
      People: "settings/people",
      Match: "match/:id",
      MatchSetup: "match/:id/setup",
      Scorecard: { path: "match/:id/scorecard", screens: tabs },
      Share: "match/:id/share",
      Versions: "match/:id/versions",
      TakeOver: "score/:code",
      SeriesList: "series",
      NewSeries: "series/new",
      EditSeries: "series/:id/edit",
      SeriesShare: "series/:id/share",
      Series: {
        path: "series/:id",
        screens: {
          Matches: "matches",
          Table: "table",
          Finals: "finals",
          Players: "players",
          Awards: "awards",
        },
      },
      AllPlayers: "players",
      WhoIsWho: "players/who",
      Player: "players/:match/:place",
      LiveView: { path: "watch/:code", screens: tabs },
    },
  },
};
