import { getPathFromState } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { SERVER_URL } from "../config/serverUrl.js";

const tabs = { Batting: "batting", Bowling: "bowling", Summary: "summary", Balls: "balls" };
const seriesTabs = {
  Matches: "matches",
  Table: "table",
  Finals: "finals",
  Players: "players",
  Awards: "awards",
};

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
      Series: { path: "series/:id", screens: seriesTabs },
      AllPlayers: "players",
      WhoIsWho: "players/who",
      Player: "players/:match/:place",
      LiveView: { path: "watch/:code", screens: tabs },
      LiveSeries: { path: "watch/:code/series", screens: seriesTabs },
      LivePlayer: "watch/:code/players/:match/:place",
      BigScreen: "watch/:code/big-screen",
      Scoreboard: "watch/:code/scoreboard",
      Overlay: "watch/:code/overlay",
    },
  },
};
