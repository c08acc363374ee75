import { screen, userEvent } from "@testing-library/react-native";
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
