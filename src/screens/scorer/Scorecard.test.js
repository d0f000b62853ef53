import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import firstRelease from "../../../core/live/fixtures/snapshot-1.0.0.json";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { writeMatch } from "../../../core/record/matchText.js";
import { begin, buttonNames, openApp, pause, tap } from "../../../testing/app/screens.js";
import { sentFiles } from "../../../testing/app/sentFiles.js";
import {
  bySuperOver,
  defended,
  inPairs,
  neverShared,
  playedMatch,
  walkover,
  withPenalties,
} from "../../../testing/cardMatches.js";
import { createStandIn } from "../../../testing/standIn.js";

const HIDDEN_TOO = { includeHiddenElements: true };
const missing = (texts, scope = screen, options = {}) =>
  texts.filter((text) => scope.queryAllByText(text, options).length === 0);

async function openAt(path, server) {
  Linking.getInitialURL.mockResolvedValueOnce(`livecricket://${path}`);
  await openApp(server.api);
  return server;
}

async function asScorer(match, page = "/scorecard") {
  await AsyncStorage.setItem(`match:${match.id}`, writeMatch(neverShared(match)));
  return openAt(`match/${match.id}${page}`, createStandIn());
}

async function watching(snapshot) {
  const server = createStandIn();
  await server.api.create(snapshot, "t".repeat(32));
  return openAt(`watch/${snapshot.code}`, server);
}

async function readTabs(tabs) {
  for (const [name, texts] of Object.entries(tabs)) {
    await tap(screen.getByRole("tab", { name }));
    expect([name, ...missing(texts)]).toEqual([name]);
  }
}

const CARDS = [
  [
    "fielders",
    defended,
    {
      Batting: ["c Sam b Amit", "run out (Tariq)", "c & b Ravi", "300.00", "Did not bat", "Zoya"],
      Bowling: ["Tigers bowling", "14.00"],
      Summary: ["Partnerships", "Ravi & Dev", "Wides 1", "Runs per over", "Worm"],
      Balls: ["Over 1 · 8 runs", "Zoya", "8/1", "1.1 Ravi to Meena, six"],
    },
  ],
  [
    "pairs, runs lost and house rules",
    inPairs,
    {
      Batting: ["out twice", "Runs lost", "-15", "Pairs", "Dev & Kiran"],
      Summary: ["House rules", "A wicket costs 5", "4-ball overs"],
    },
  ],
  [
    "a Super Over",
    bySuperOver,
    {
      Batting: ["Match tied (Tigers won the Super Over)", "Super Over · Tigers", "600.00"],
      Bowling: ["Super Over · Lions bowling"],
      Balls: ["0.2 Asha to Sam, six"],
    },
  ],
  [
    "penalties",
    withPenalties,
    { Summary: ["Penalty 5"], Balls: ["5 penalty runs to the fielding side"] },
  ],
  ["an award", walkover, { Batting: ["Match awarded to Tigers", "No play"], Balls: ["No play"] }],
  [
    "who is yet to bat",
    () => playedMatch("start A1 A2 B1, 4"),
    { Batting: ["Yet to bat", "Dev, Kiran, Zoya"] },
  ],
];

describe.each([
  ["the scorer", asScorer],
  ["a viewer", (match) => watching(snapshotOf(match))],
])("the card of %s", (_reader, open) => {
  test.each(CARDS)("shows %s", async (_name, match, tabs) => {
    await open(match());
    await readTabs(tabs);
  });

  test("has a text alternative for each chart", async () => {
    await open(defended());
    await tap("Summary");
    expect(screen.getAllByTestId("chart").map(({ props }) => props["aria-label"])).toEqual([
      "Worm. Lions: 14/1 after over 1, 31/2 (2.0). Tigers: 8/1 after over 1, 16/2 (2.0).",
      "Runs per over. Over 1: 14 runs, 1 wicket. Over 2: 17 runs, 1 wicket.",
      "Runs per over. Over 1: 8 runs, 1 wicket. Over 2: 8 runs, 1 wicket.",
    ]);
  });
});

test("a snapshot of release 1.0.0 fills every tab", async () => {
  await watching(firstRelease);
  await readTabs({
    Batting: ["lbw b B2", "Yet to bat"],
    Bowling: ["गली XI bowling"],
    Summary: ["Worm", "Runs per over"],
    Balls: ["Over 2 · 4 runs", "26/3", "0.1 · Wide, Stumped"],
  });
});

test("no extras take no line, and Bowling has no batting total", async () => {
  await asScorer(playedMatch("start A1 A2 B1, 4"));
  expect(missing(["4/0 (0.1)", "Extras"])).toEqual(["Extras"]);
  await tap("Bowling");
  expect(screen.queryByText(/4\/0/)).toBeNull();
});

test("the Scorecard says how sharing is going", async () => {
  await openApp(createStandIn().api);
  await begin();
  await tap("4", "Share", "Back", "Scorecard");
  expect(screen.getByText("Sharing active")).toBeOnTheScreen();
});

describe("a finished match has one Share and one main action", () => {
  const tied = () => playedMatch("start, 4, end, start, 4, end", { mode: "quick" });
  const BAR = ["Back", "Share", "Menu"];

  test("on Result, with no row of balls", async () => {
    await asScorer(defended(), "");
    expect(buttonNames()).toEqual([
      ...BAR,
      expect.stringMatching(/^Player of the match: Ravi/),
      "Reopen",
      "Scorecard",
      "Play again",
    ]);
  });

  test("on the Scorecard, whose menu reopens it", async () => {
    await asScorer(withPenalties());
    expect(buttonNames()).toEqual([...BAR, "Play again"]);
    await tap("Menu", "Reopen");
    expect(screen.getByRole("heading", { name: "Scoring" })).toBeOnTheScreen();
  });

  test("on the Scorecard of a tie, whose menu plays again", async () => {
    await asScorer(tied());
    expect(buttonNames()).toEqual([...BAR, "Tie-break", "Super Over"]);
    await tap("Menu", "Play again");
    expect(screen.getByRole("heading", { name: "Toss" })).toBeOnTheScreen();
  });
});

describe("a result", () => {
  const picture = () => screen.getByTestId("picture", HIDDEN_TOO);
  async function layOut() {
    fireEvent(picture(), "layout");
    await pause();
  }

  test("is posted as an image and as text, and the server hears nothing", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    const server = await asScorer(defended({ teams: { A: "Lions", B: "../B/2" } }), "");
    expect(missing(["Lions won by 15 runs", "31/2", "16/2", "16* (5)", "1/7 (1.0)"])).toEqual([]);
    await tap("Share", "Share result");
    const whole = ["Lions won by 15 runs", "c Sam b Amit", "c & b Ravi", "17.00", "Worm"];
    expect(missing(whole, within(picture()), HIDDEN_TOO)).toEqual([]);
    await layOut();
    expect(sentFiles.at(-1)).toMatchObject({
      uri: "file:///cache/Lions-v-..-B-2.png",
      mimeType: "image/png",
      encoding: "base64",
    });
    await tap("As text");
    expect(share.mock.lastCall[0].message).toMatch(
      /^Lions won by 15 runs\n.*202[67]\n\nLions 31\/2 \(2.0\)/
    );
    await pause(60_000);
    expect(server.calls).toEqual([]);
  });

  test("says when its image cannot be made, and can be tried again", async () => {
    await asScorer(defended(), "");
    const failure = () => screen.queryByText("The image could not be shared. Try again.");
    captureRef.mockRejectedValueOnce(new Error("Out of memory"));
    await tap("Share", "Share result");
    await layOut();
    expect(failure()).toBeOnTheScreen();
    await tap("Share result");
    await layOut();
    expect([failure(), sentFiles.at(-1).uri]).toEqual([null, "file:///cache/Lions-v-Tigers.png"]);
  });

  test("is published by Make a link, and the link's message carries the score", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    const server = await asScorer(withPenalties(), "/share");
    await tap("Make a link", "Share code");
    const [code] = server.records.keys();
    expect(share.mock.lastCall[0].message.split("\n\n")).toEqual([
      expect.stringMatching(/^Lions won by 7 runs\n.*202[67]$/),
      "Lions 15/1 (0.3)\nTigers 8/1 (0.3)",
      `See the full scorecard.\nMatch code: ${code}\nhttps://example.com/watch/${code}`,
    ]);
  });
});
