import { screen, userEvent } from "@testing-library/react-native";
import { createInMemoryBilling } from "../../../dev/phone/inMemoryBilling";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

async function openSubscription(user) {
  await renderApp(user, { billing: createInMemoryBilling(() => user.family.id) });
  await userEvent.press(screen.getByText("More"));
  await userEvent.press(await screen.findByText("Family & Settings"));
  await userEvent.press(await screen.findByText("Subscription"));
}

test("a parent's purchase makes the family premium", async () => {
  await openSubscription(await createFamily());
  await userEvent.press(await screen.findByRole("button", { name: "Upgrade to Premium", disabled: false }));
  expect(await screen.findByText("Your family has Premium")).toBeOnTheScreen();
});

test("an adult who is not a parent cannot buy", async () => {
  await openSubscription(await joinFamily(await createFamily(), "adult", "Alex"));
  expect(await screen.findByText("Only a parent can change the plan.")).toBeOnTheScreen();
  expect(screen.queryByText("Upgrade to Premium")).toBeNull();
});
