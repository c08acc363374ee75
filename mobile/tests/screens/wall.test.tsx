import { render, screen } from "@testing-library/react-native";
import { App } from "../../../dashboard/src/App";
import { createDevice } from "../../../dashboard/src/device";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily } from "../support/renderApp";

function renderWall(transport) {
  const device = { ...createDevice(process.env.TEST_SERVER_URL), transport, connectSocket: () => () => {} };
  return render(<App device={device} />);
}

test("the native wall app pairs, and after a restart shows its cached view with no network", async () => {
  const parent = await createFamily();
  await parent.post("/tasks", { title: "Feed the dog" });
  const { unmount } = renderWall(createNodeTransport(process.env.TEST_SERVER_URL));
  const codeLabel = (await screen.findByLabelText(/^Pairing code/)).props["aria-label"];
  await parent.post("/dashboards", { code: codeLabel.replace("Pairing code", "") });
  await screen.findByText("Feed the dog");
  unmount();

  renderWall(() => Promise.reject(new Error("The request was lost")));
  expect(await screen.findByText("Feed the dog")).toBeVisible();
});
