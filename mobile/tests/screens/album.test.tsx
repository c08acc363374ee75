import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily, renderApp } from "../support/renderApp";

const PHOTO = {
  id: "photo-1",
  kind: "photo",
  style: null,
  storagePath: "/media/image-1",
  thumbPath: "/media/image-1/thumbnail",
  createdAt: "2027-03-09T18:00:00.000Z",
};

/** The test transport cannot upload, so this adds PHOTO to the server's empty album. */
async function transport(request) {
  const response = await createNodeTransport(process.env.TEST_SERVER_URL)(request);
  if (request.path.startsWith("/photos")) response.body.items.push(PHOTO);
  return response;
}

test("the viewer hands the full photo and the member's token to the share sheet", async () => {
  const parent = await createFamily();
  const saveDownload = jest.fn();
  await renderApp(parent, { transport, saveDownload });
  fireEvent.press(screen.getByText("More"));
  fireEvent.press(await screen.findByText("Album"));
  fireEvent.press(await screen.findByLabelText(/^Photo, Yesterday/));
  fireEvent.press(await screen.findByLabelText("Save or share"));

  await waitFor(() => expect(saveDownload).toHaveBeenCalled());
  expect(saveDownload.mock.calls[0][0]).toMatchObject({
    url: process.env.TEST_SERVER_URL + PHOTO.storagePath,
    headers: { authorization: `Bearer ${parent.token}` },
  });
});
