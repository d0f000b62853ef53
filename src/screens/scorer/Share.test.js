import { screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { anotherPhone } from "../../../testing/app/phone.js";
import { begin, button, openApp, pause, score, tap } from "../../../testing/app/screens.js";
import { createStandIn } from "../../../testing/standIn.js";

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const label = () => screen.queryByText(/^Sharing /)?.props.children;

async function sharing() {
  const server = createStandIn();
  await openApp(server.api);
  await begin();
  await tap("4");
  expect([label(), server.calls]).toEqual([undefined, []]);
  await tap("Share");
  const [code] = server.records.keys();
  return { server, code };
}

test("Share gives the code, its link and its QR code, and says when the code changes", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { server, code } = await sharing();
  const link = `https://example.com/watch/${code}`;
  await tap("Share code");
  sees("Live publishing is active");
  expect(share.mock.calls[0][0].message).toContain(`Match code: ${code}\n${link}`);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(link);

  server.faults.refuseWith = 403;
  await pause(15_000);
  sees("Live publishing is pending");
  server.faults.refuseWith = null;
  await tap("Get a new code");
  sees("Live publishing is active");
  sees(new RegExp(`The code has changed, and ${code}`));
});

test("Stop sharing erases the record and returns to a match with no label", async () => {
  const { server, code } = await sharing();
  await tap("Back");
  expect(label()).toBe("Sharing active");
  await tap("Share", "Stop sharing", "Stop sharing");
  expect([label(), score(), server.records.get(code).deleted]).toEqual([
    undefined,
    "4/0 0.1",
    true,
  ]);
});

test("a score that the server refuses is shown as failed, with the cause", async () => {
  const { server } = await sharing();
  server.faults.refuseWith = 400;
  await tap("Back", "6");
  expect(label()).toBe("Sharing failed");
  await tap("Share");
  sees(/It said: Refused\./);
  server.faults.refuseWith = null;
  await tap("Try again");
  sees("Live publishing is active");
});

test("a build with no server address still scores, and Share says why it is pending", async () => {
  await openApp();
  await begin();
  await tap("6");
  expect(score()).toBe("6/0 0.1");
  await tap("Share");
  sees("Live publishing is pending");
  sees(/has no server address/);
  expect(button("Share code")).toBeDisabled();
});

test("a scorer's link that opens the app leads to its match", async () => {
  const server = createStandIn();
  const first = await anotherPhone(server.api);
  const id = first.create();
  first.enter(id, "start, 4");
  const code = first.publisher.share(id);
  first.handOver.offer(id);
  await pause();
  const address = `livecricket://score/${code}#${first.viewOf(id).match.device.channel.handOverKey}`;
  Linking.getInitialURL.mockResolvedValueOnce(address);
  await openApp(server.api);
  await tap("Take over scoring", "6");
  expect([score(), server.snapshotAt(code).innings[0].runs]).toEqual(["10/0 0.2", 10]);
});
