import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { GRID_METRICS } from "../../src/screens/calendar/grid/gridMetrics";
import { SwipePager } from "../../src/screens/calendar/pager/SwipePager";
import { createFamily, renderApp } from "../support/renderApp";

async function openNewEventForm(parent) {
  await renderApp(parent);
  fireEvent.press(screen.getByText("Calendar"));
  fireEvent.press(await screen.findByLabelText("Add event"));
  fireEvent.changeText(await screen.findByLabelText("Title"), "Dentist");
}

async function expectSavedEvent(parent, expectedFields) {
  fireEvent.press(screen.getByText("Save"));
  await waitFor(async () => expect((await parent.get("/events")).items).toMatchObject([expectedFields]));
}

function pickDate(label, instant) {
  fireEvent(screen.getByLabelText(label), "change", { nativeEvent: { timestamp: Date.parse(instant) } });
}

test("a start from the native picker is in the family's zone, and the end follows it", async () => {
  const parent = await createFamily();
  await openNewEventForm(parent);
  pickDate("Start time", "2000-01-01T15:30:00Z");
  await expectSavedEvent(parent, { start: "2027-03-10T21:30:00.000Z", end: "2027-03-10T22:30:00.000Z" });
});

test("the last day of an all-day event is stored as an exclusive end", async () => {
  const parent = await createFamily();
  await openNewEventForm(parent);
  fireEvent(screen.getByLabelText("All day"), "valueChange", true);
  pickDate("End date", "2027-03-12T12:00:00Z");
  await expectSavedEvent(parent, { allDay: true, start: "2027-03-10", end: "2027-03-13" });
});

test("the hours open near the time of the first visit, not that of the app's start", async () => {
  let now = "2027-03-10T15:00:00.000Z";
  await renderApp(await createFamily(), { clock: { now: () => Date.parse(now) } });
  now = "2027-03-11T00:00:00.000Z";
  fireEvent.press(screen.getByText("Calendar"));
  const expectedOffset = { x: 0, y: 9 * GRID_METRICS.week.hourHeight, animated: false };
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expectedOffset));
});

test("two swipes that end before the next render turn two pages", async () => {
  await renderApp(await createFamily());
  fireEvent.press(screen.getByText("Calendar"));
  await screen.findByLabelText("Wednesday, March 10");
  const { onPage } = screen.UNSAFE_getByType(SwipePager).props;
  act(() => {
    onPage(1);
    onPage(1);
  });
  expect(screen.getByLabelText("Wednesday, March 24")).toBeOnTheScreen();
});

test("the filter drops a member who is removed from the family", async () => {
  const parent = await createFamily();
  const sam = await parent.post("/members", { displayName: "Sam" });
  await parent.post("/events", { title: "Dentist", start: "2027-03-10", memberIds: [parent.member.id] });
  const connectSocket = jest.fn(() => () => {});
  await renderApp(parent, { connectSocket });
  fireEvent.press(screen.getByText("Calendar"));
  fireEvent.press(await screen.findByRole("checkbox", { name: "Sam" }));

  await parent.request({ method: "DELETE", path: `/members/${sam.id}` });
  const [, socketListener] = connectSocket.mock.lastCall;
  socketListener.onHint("member.changed");
  expect(await screen.findByLabelText(/^Dentist/)).toBeOnTheScreen();
});
