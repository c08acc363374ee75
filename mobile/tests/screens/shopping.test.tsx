import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { createFamily, renderApp } from "../support/renderApp";

test("sharing hands the unticked items, by aisle, to the phone's share sheet", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const parent = await createFamily();
  await parent.post("/shopping-items", { name: "milk", qty: 2.5, unit: "cups" });
  await parent.post("/shopping-items", { name: "apples" });
  await parent.post("/shopping-items", { name: "bread", checked: true });
  await renderApp(parent);

  await userEvent.press(screen.getByText("Meals"));
  await userEvent.press(await screen.findByLabelText("Shopping list, 2 items"));
  await userEvent.press(await screen.findByLabelText("Share the list"));

  const message = "Produce\n• apples\n\nDairy and eggs\n• milk 2½ cups";
  await waitFor(() => expect(shareSpy).toHaveBeenCalledWith({ message }));
});
