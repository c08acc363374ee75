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

test("a list made on Wednesday leaves out Monday's meal", async () => {
  const parent = await createFamily();
  const recipe = await parent.post("/recipes", { title: "Omelet", ingredients: ["2 eggs"] });
  await parent.post("/meal-slots", { date: "2027-03-08", recipeId: recipe.id });
  await parent.post("/meal-slots", { date: "2027-03-11", recipeId: recipe.id });
  await renderApp(parent);

  await userEvent.press(screen.getByText("Meals"));
  await screen.findAllByText("Omelet");
  await userEvent.press(screen.getByText("Make shopping list"));

  await waitFor(async () =>
    expect((await parent.get("/shopping-items")).items).toMatchObject([{ name: "eggs", qty: 2 }]),
  );
});

describe("a row that sums a planned item and one added by hand", () => {
  let parent;
  const listItems = async () => (await parent.get("/shopping-items")).items;

  beforeEach(async () => {
    parent = await createFamily();
    const recipe = await parent.post("/recipes", { title: "Soup", ingredients: ["1½ onions"] });
    await parent.post("/meal-slots", { date: "2027-03-11", recipeId: recipe.id });
    await parent.post("/shopping-items/from-week", { start: "2027-03-07" });
    await parent.post("/shopping-items", { name: "onions", qty: 3 });
    await renderApp(parent);
    await userEvent.press(screen.getByText("Meals"));
    await userEvent.press(await screen.findByLabelText("Shopping list, 1 item"));
  });

  test("checks both, each with the whole number that the shopper saw", async () => {
    await userEvent.press(await screen.findByLabelText("onions 5"));
    await waitFor(async () =>
      expect(await listItems()).toMatchObject([
        { qty: 3, checked: true },
        { qty: 2, checked: true },
      ]),
    );
  });

  test("takes an edited amount as its total", async () => {
    await userEvent.press(await screen.findByText("onions 5"));
    await userEvent.paste(await screen.findByLabelText("Amount"), "4");
    await userEvent.press(screen.getByText("Save"));
    expect(await screen.findByText("onions 4")).toBeOnTheScreen();
  });
});

test("a row that sums single items keeps its plural name when its amount is edited", async () => {
  const parent = await createFamily();
  await parent.post("/shopping-items", { name: "lemon", qty: 1 });
  await parent.post("/shopping-items", { name: "lemon", qty: 1 });
  await renderApp(parent);
  await userEvent.press(screen.getByText("Meals"));
  await userEvent.press(await screen.findByLabelText("Shopping list, 1 item"));
  await userEvent.press(await screen.findByText("lemons 2"));
  await userEvent.paste(await screen.findByLabelText("Amount"), "3");
  await userEvent.press(screen.getByText("Save"));
  expect(await screen.findByText("lemons 3")).toBeOnTheScreen();
});
