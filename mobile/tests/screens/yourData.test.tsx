import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFamily, renderApp } from "../support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const dialogs = { confirm: async () => true, Host: () => null };

async function pressTexts(...texts) {
  for (const text of texts) await userEvent.press(await screen.findByText(text));
}

test("signing out deletes the downloaded export", async () => {
  await renderApp(await createFamily(), { dialogs });
  await pressTexts("More", "Family & Settings", "Your data", "Export everything");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const exportFile = new File(shareAsync.mock.lastCall[0]);
  expect(exportFile.exists).toBe(true);

  await pressTexts("Sign out everywhere");
  await waitFor(() => expect(exportFile.exists).toBe(false));
});
