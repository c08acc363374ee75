import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

let parent;
beforeEach(async () => {
  parent = await createFamily();
});

async function askAsChild(...transcripts) {
  const child = await joinFamily(parent, "child", "Mia");
  for (const transcript of transcripts) await child.post("/ai/voice", { transcript });
  return child;
}

test("one button confirms every item of a spoken list", async () => {
  await renderApp(parent);
  await userEvent.press(await screen.findByLabelText("Open the assistant"));
  await userEvent.paste(await screen.findByLabelText("Message"), "we need milk, eggs and apples");
  await userEvent.press(await screen.findByLabelText("Send"));
  await userEvent.press(await screen.findByText("Confirm 3 new"));
  await waitFor(() => expect(screen.getAllByText("Added")).toHaveLength(3));
});

test("a child's Today counts only the drafts that the child can confirm", async () => {
  await renderApp(await askAsChild("we need cereal", "remember my locker code is 4417"));
  expect(await screen.findByText(/needs? you/)).toHaveTextContent("1 thing needs you");
});

test("an adult sees which child asked for a draft", async () => {
  await askAsChild("we need cereal");
  await renderApp(parent);
  await userEvent.press(await screen.findByText("1 thing needs you"));
  expect(await screen.findByText("Mia asked for this.")).toBeOnTheScreen();
});

test("a draft that is 13 days old warns of its expiry", async () => {
  await parent.post("/ai/voice", { transcript: "we need cereal" });
  await renderApp(parent, { clock: { now: () => Date.parse("2027-03-23T15:00:00.000Z") } });
  await userEvent.press(await screen.findByText("1 thing needs you"));
  expect(await screen.findByText("This draft expires tomorrow.")).toBeOnTheScreen();
});

describe("undecided meal ideas", () => {
  beforeEach(() => parent.post("/recipes/ideas", {}));

  test("are not counted on Today", async () => {
    await parent.post("/ai/voice", { transcript: "we need cereal" });
    await renderApp(parent);
    expect(await screen.findByText(/needs? you/)).toHaveTextContent("1 thing needs you");
  });

  test("wait on the ideas screen", async () => {
    await renderApp(parent);
    await userEvent.press(screen.getByText("Meals"));
    await userEvent.press(await screen.findByText("Ideas"));
    expect(await screen.findAllByLabelText(/^Draft: /)).toHaveLength(5);
  });
});
