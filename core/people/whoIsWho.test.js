import assert from "node:assert/strict";
import { test } from "node:test";
import { choicesFor, contextAfter, side, sideText } from "../../testing/people.js";
import { filingIn } from "../series/filing.js";
import {
  SOMEONE_NEW,
  namesToPick,
  withSquads,
  meaningsIn,
  settled,
  suggestionsFor,
  typedOver,
} from "./index.js";

const EARLIER = [
  choicesFor({ Tigers: "Imran Amit Rahul K.José", Lions: "Rahul#2 Dev" }),
  choicesFor({ "Team A": "Uma Vik Wasim", "Team B": "Xavier Yash" }),
  choicesFor(
    { Reds: "Mona Nita", Blues: "Om Priya" },
    { filing: filingIn({ id: "sundays", name: "Sundays" }) }
  ),
];

/** Each typed name's answer, or its options in brackets with a star on the likely one. */
const meanings = (...match) =>
  meaningsIn(contextAfter(EARLIER, ...match))
    .map(
      ({ answer, options, likely }) =>
        answer ?? `(${options.map(({ key }) => (key === likely ? `*${key}` : key)).join(" ")})`
    )
    .join(" ");

const CASES = {
  "a likeness is someone new": [{ Tigers: "Irfan? Amith? Raul?", X: "- -" }, "new new new"],
  "the same name in the same team is that person, whatever its case and stops": [
    { " tigers": "IMRAN? kjosé? - -", X: "- -" },
    "Imran K.José",
  ],
  "the same name in another team is doubtful": [{ Bears: "Imran? - -", X: "- -" }, "(Imran)"],
  "Team A is no team": [{ "Team A": "Uma? Zed? Zoe?", "Team B": "- -" }, "(Uma) new new"],
  "one match with most of this side is enough": [
    { Bears: "Uma? Yash? Vik Zed?", X: "- -" },
    "Uma Yash new",
  ],
  "half of this side is not": [{ Bears: "Uma? Yash? Zed?", X: "- -" }, "(Uma) (Yash) new"],
  "unnamed places count as strangers": [{ Bears: "Uma? Yash? - -", X: "- -" }, "(Uma) (Yash)"],
  "most of the side must be of one match": [{ Bears: "Uma? Yash Mona Om Dev", X: "- -" }, "(Uma)"],
  "a name that two people share is doubtful": [
    { Tigers: "Rahul? -", Lions: "Rahul? -" },
    "(*Rahul Rahul#2) (Rahul *Rahul#2 A1)",
  ],
  "a new name on both sides is doubtful": [{ Bears: "Zed? -", X: "zed? -" }, "new (A1)"],
  "so is the name of someone who has a place already": [
    { Tigers: "Imran? -", Lions: "Imran -" },
    "(B1)",
  ],
};
for (const [name, [sides, expected]] of Object.entries(CASES)) {
  test(name, () => assert.equal(meanings(sides), expected));
}

test("a series counts only if its sides change", () => {
  const sides = { Greens: "Mona? - -", Golds: "- -" };
  assert.equal(meanings(sides, "sundays"), "Mona");
  assert.equal(meanings(sides, null), "(Mona)");
});

test("a series' squad is known before it has played, and none of it twice", () => {
  const plain = contextAfter(EARLIER, { Tigers: "zed? Imran#9", X: "- -" });
  const known = withSquads(plain.known, [{ name: "Tigers", squad: side("Zed Imran#9 Zoe Dev") }]);
  const context = { ...plain, known };
  assert.equal(meaningsIn(context)[0].answer, "Zed");
  assert.equal(sideText(namesToPick(context).names), "Amit Dev Imran#9 K.José Rahul zed? Zoe");
});

test("the answers settle the whole line-up, and a namesake is told apart", () => {
  const context = contextAfter(EARLIER, { Tigers: "Amit? Rahul? Zed?", Bears: "Zed? Dev? -" });
  let count = 0;
  const answers = { A2: SOMEONE_NEW, B1: "A3", B2: "Dev" };
  const { lineups, apart } = settled(context, meaningsIn(context), answers, () => `n${++count}`);
  assert.deepEqual([lineups.A, lineups.B].map(sideText), ["Amit n1 n2", "n2 Dev -"]);
  assert.deepEqual(
    apart.map((pair) => pair.flatMap(({ ids }) => ids).join()),
    ["Rahul,n1", "Rahul#2,n1"]
  );
});

test("typing over a place puts another person there, unless it is the same name", () => {
  const [imran] = side("Imran");
  for (const name of ["Irfan", "Imraan", "Imran Khan"])
    assert.equal(typedOver(imran, name).person, null);
  assert.equal(typedOver(imran, "IMRAN").person, "Imran");
});

test("names are offered by any word's start, the team's own first", () => {
  const context = contextAfter(EARLIER.slice(0, 1), { Tigers: "Zed -", Lions: "Dev -" });
  const offered = (typed) => sideText(suggestionsFor(context, "B2", typed));
  assert.equal(offered("r"), "Rahul#2 Rahul");
  assert.equal(offered("KJOSE"), "K.José");
  assert.equal(offered(""), "Rahul#2 Zed Imran Amit Rahul K.José Dev");
});
