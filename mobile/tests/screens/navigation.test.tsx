import { screen, userEvent } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenStackItem } from "react-native-screens";
import { createFamily, renderApp } from "../support/renderApp";

function listPresentations() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.stackPresentation);
}

test("on iOS a form opened above a sheet fills the window", async () => {
  await renderApp(await createFamily());
  await userEvent.press(await screen.findByLabelText("Open the assistant"));
  await userEvent.paste(await screen.findByLabelText("Message"), "dentist Friday at 3");
  await userEvent.press(screen.getByLabelText("Send"));
  await userEvent.press(await screen.findByText("Edit"));
  await screen.findByText("Edit draft");
  expect(listPresentations()).toEqual(["push", "transparentModal", "fullScreenModal"]);
});

describe("beside the tab rail of a tablet", () => {
  const BOTTOM_INSET = 48;
  const phoneSize = Dimensions.get("window");

  function sumBottomPadding(element) {
    if (!element) return 0;
    const style = typeof element.type === "string" ? StyleSheet.flatten(element.props.style) : undefined;
    return (style?.paddingBottom ?? 0) + sumBottomPadding(element.parent);
  }

  beforeAll(() => {
    Dimensions.set({ window: { ...phoneSize, width: 1180, height: 820 } });
    useSafeAreaInsets.mockReturnValue({ top: 24, right: 0, bottom: BOTTOM_INSET, left: 0 });
  });

  test("a footer clears the system's navigation bar", async () => {
    await renderApp(await createFamily());
    await userEvent.press(screen.getByText("Meals"));
    expect(sumBottomPadding(await screen.findByText("Make shopping list"))).toBe(BOTTOM_INSET);
  });
});
