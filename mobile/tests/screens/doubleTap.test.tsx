import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "../../src/controls/Touchable";

let clockMs = 0;
let pressedLabels;

beforeEach(() => {
  pressedLabels = [];
  render(
    <>
      <Touchable aria-label="First" onPress={() => pressedLabels.push("First")} />
      <Touchable aria-label="Second" onPress={() => pressedLabels.push("Second")} />
    </>,
  );
  tapControl("First", { delayMs: 5000 });
});

function tapControl(label, { delayMs, pageX = 100 }) {
  clockMs += delayMs;
  const control = screen.getByLabelText(label);
  const nativeEvent = { changedTouches: [{ pageX, pageY: 100 }] };
  fireEvent(control, "touchStart", { nativeEvent, timeStamp: clockMs });
  fireEvent.press(control);
}

test("a double tap does not press a second control at the same position", () => {
  tapControl("Second", { delayMs: 200 });
  expect(pressedLabels).toEqual(["First"]);
});

test("a later tap presses a second control at the same position", () => {
  tapControl("Second", { delayMs: 500 });
  expect(pressedLabels).toEqual(["First", "Second"]);
});

test("a quick tap presses a second control at another position", () => {
  tapControl("Second", { delayMs: 200, pageX: 150 });
  expect(pressedLabels).toEqual(["First", "Second"]);
});

test("quick taps on one control all count", () => {
  tapControl("First", { delayMs: 200 });
  expect(pressedLabels).toEqual(["First", "First"]);
});
