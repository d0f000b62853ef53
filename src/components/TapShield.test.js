import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { begin, button, openApp, pause, score, tap } from "../../testing/app/screens.js";

const QUICKLY = 60;

async function pressAt(control, pageX, pageY) {
  fireEvent.press(control, { nativeEvent: { pageX, pageY, changedTouches: [{}] } });
  await pause(QUICKLY);
}

/** As a phone reports a key under a second finger: to gesture-handler alone. */
async function touchKey(label, absoluteX, absoluteY, state = State.END) {
  const events = [{ state: State.ACTIVE }, { state, absoluteX, absoluteY }];
  await act(async () => fireGestureHandler(getByGestureTestId(`tap-${label}`), events));
  await pause(QUICKLY);
}

beforeEach(async () => {
  await openApp();
  await begin();
});

test("every quick tap on one key counts, though React Native never hears of it", async () => {
  for (let count = 0; count < 3; count += 1) await touchKey("1", 180, 600);
  expect(score()).toBe("3/0 0.3");
});

test("a touch that both systems report counts once, and a cancelled one never", async () => {
  await touchKey("4", 180, 520);
  await pressAt(button("4"), 180, 520);
  await touchKey("6", 300, 520, State.CANCELLED);
  expect(score()).toBe("4/0 0.1");
});

test("after a change of screen, only a tap near the last is dropped", async () => {
  await tap("Back");
  await pressAt(screen.getByTestId("match-row"), 180, 520);
  await touchKey("4", 188, 512);
  expect(score()).toBe("0/0 0.0");
  await touchKey("1", 180, 600);
  await touchKey("4", 188, 512);
  expect(score()).toBe("5/0 0.2");
});

test("the same spot works again once a double tap is over", async () => {
  await tap("Back");
  await pressAt(screen.getByTestId("match-row"), 180, 520);
  await pause();
  await touchKey("4", 180, 520);
  expect(score()).toBe("4/0 0.1");
});
