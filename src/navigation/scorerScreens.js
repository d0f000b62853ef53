// Every screen that a viewer can do without, under its name in linking.js. New screens go here.
import { withMatch } from "../features/matches/index.js";
import MatchScreen from "../screens/scorer/Match.js";
import MatchSetupScreen from "../screens/scorer/MatchSetup.js";
import ScorecardScreen from "../screens/scorer/Scorecard.js";
import ShareScreen from "../screens/scorer/Share.js";
import VersionsScreen from "../screens/scorer/Versions.js";

export { default as Home } from "../screens/home/Home.js";
export { default as People } from "../screens/home/People.js";
export { default as EditSeries } from "../screens/organiser/EditSeries.js";
export { default as NewSeries } from "../screens/organiser/NewSeries.js";
export { default as Series } from "../screens/organiser/Series.js";
export { default as SeriesList } from "../screens/organiser/SeriesList.js";
export { default as SeriesShare } from "../screens/organiser/SeriesShare.js";
export { default as AllPlayers } from "../screens/players/AllPlayers.js";
export { default as Player } from "../screens/players/Player.js";
export { default as WhoIsWho } from "../screens/players/WhoIsWho.js";
export { default as Settings } from "../screens/home/Settings.js";
export { default as NewMatch } from "../screens/scorer/NewMatch.js";
export { default as KeepSafe } from "../screens/home/KeepSafe.js";
export { default as TakeOver } from "../screens/scorer/TakeOver.js";
export const Match = withMatch(MatchScreen);
export const MatchSetup = withMatch(MatchSetupScreen);
export const Scorecard = withMatch(ScorecardScreen);
export const Share = withMatch(ShareScreen);
export const Versions = withMatch(VersionsScreen);
