// A phone that meets a state on the server which it has not passed through.
import { following } from "../../../core/live/sharing.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import { createStandIn } from "../../../testing/standIn.js";

const CHECK_MS = 15_000;

/** A phone that was backed up at 4/0 and then finished its match. It is about to be restored. */
async function finishedSinceBackup() {
  const server = createStandIn();
  const phone = await newDevice({ server });
  const id = await phone.begin("4");
  const code = await finished(phone.publisher.share(id));
  const backup = new Map(phone.disk.texts);
  await phone.play(id, "6", "end", "start", "1", "end");
  const shown = [];
  server.api.openSocket(code).onmessage = ({ data }) => shown.push(JSON.parse(data).data);
  const results = () => [...new Set(shown.filter(Boolean).map(({ result }) => result))];
  return { server, phone, id, code, backup, results };
}

const WON = "Team A won by 9 runs";

test("a restored phone catches up, and viewers keep the result", async () => {
  const { phone, id, backup, results } = await finishedSinceBackup();
  const { entries } = await phone.match(id);
  const restored = await phone.restarted(backup);
  await wait(CHECK_MS);
  expect([(await restored.match(id)).entries, results()]).toEqual([entries, [WON]]);
  expect(restored.matches.open(id).view.getState().caughtUp).toBe(true);
  await restored.play(id, "reopen", "edit 1 6", "finish");
  expect(results().at(-1)).toBe("Team A won by 11 runs");
});

test.each([
  ["its own", "16/0 (2.1)", null],
  ["the server's", "1/0 (0.1)", WON],
])("one that has scored on asks, however far, and then publishes %s", async (_, score, result) => {
  const { server, phone, id, code, backup, results } = await finishedSinceBackup();
  phone.signal.lost = true;
  const restored = await phone.restarted(backup);
  await restored.play(id, ...Array(11).fill("1"));
  restored.signal.lost = false;
  await wait(CHECK_MS);
  await restored.play(id, "1");
  await wait(CHECK_MS);
  expect([await restored.scores(), results()]).toEqual([["16/0 (2.1) or 1/0 (0.1)"], [WON]]);
  expect(restored.publisher.view.getState()[id].state).toBe("contested");
  await restored.keep(id, score);
  expect([server.snapshotAt(code).result, await restored.scores()]).toEqual([result, [score]]);
  expect(restored.publisher.view.getState()[id].state).toBe("active");
});

test("two clones with the same score leave the server alone", async () => {
  const { server, phone, id } = await finishedSinceBackup();
  const clone = await newDevice({ server, texts: phone.disk.texts });
  await clone.play(id, "reopen", "finish");
  await wait(CHECK_MS);
  server.calls.length = 0;
  await wait(10 * CHECK_MS);
  expect(new Set(server.calls)).toEqual(new Set(["check"]));
});

test("the last match's viewers are led to the next one's code while it has one", async () => {
  const { server, phone, id, code } = await finishedSinceBackup();
  const next = await phone.begin();
  const codes = [];
  async function note(change) {
    await finished(change);
    const wanted = (await phone.match(next))?.device.channel?.code;
    expect(server.snapshotAt(code).nextCode).toBe(wanted);
    codes.push(Boolean(wanted));
  }
  phone.publisher.share(next);
  await note(phone.matches.open(next).apply(following, id, null));
  await note(phone.publisher.changeCode(next));
  await note(phone.publisher.stopSharing(next));
  await note(phone.publisher.share(next));
  await note(phone.matches.remove(next));
  expect(codes).toEqual([true, true, false, true, false]);
});
