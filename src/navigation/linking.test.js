import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { anotherPhone } from "../../testing/app/phone.js";
import { openApp, pause, score, tap } from "../../testing/app/screens.js";
import { createStandIn } from "../../testing/standIn.js";

const SERVER = "https://cricket.example.com";
jest.mock("../config/serverUrl.js", () => ({ SERVER_URL: "https://cricket.example.com" }));

async function offeredMatch() {
  const { api } = createStandIn();
  const first = await anotherPhone(api);
  const id = first.create();
  first.enter(id, "start, 4");
  const code = first.publisher.share(id);
  first.handOver.offer(id);
  await pause();
  return { api, code, key: first.viewOf(id).match.device.channel.handOverKey };
}

const ARRIVALS = {
  closed(api, url) {
    Linking.getInitialURL.mockResolvedValueOnce(url);
    return openApp(api);
  },
  async open(api, url) {
    await openApp(api);
    const [, listener] = Linking.addEventListener.mock.lastCall;
    act(() => listener({ url }));
    await pause();
  },
};

describe.each(Object.entries(ARRIVALS))("with the app %s", (_state, follow) => {
  test("the server's link to a match opens Live View", async () => {
    const { api, code } = await offeredMatch();
    await follow(api, `${SERVER}/watch/${code}?from=chat`);
    await pause();
    expect(score()).toBe("4/0 0.1");
  });

  test("the server's link for a scorer keeps its key", async () => {
    const { api, code, key } = await offeredMatch();
    await follow(api, `${SERVER}/score/${code}#${key}`);
    await tap("Take over scoring", "6");
    expect(score()).toBe("10/0 0.2");
  });

  test("another server's link leads to no match", async () => {
    const { api, code } = await offeredMatch();
    await follow(api, `${SERVER}.example.org/watch/${code}`);
    expect(screen.getByLabelText("New Match")).toBeOnTheScreen();
  });
});
