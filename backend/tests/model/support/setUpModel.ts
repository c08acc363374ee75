import { decideAiConsent } from "../../support/aiConsent";
import { startTestServer } from "../../support/testServer";
import { startModelServer } from "./modelServer";

/** The built-in reader finds nothing to add in this, and is unsure. */
const UNCLEAR_TRANSCRIPT = "the weather is lovely";
export const BUILT_IN_REPLY = /^I didn't hear anything/;

/** Starts both servers once for the file, and makes a new family that has consented before each test. */
export function setUpModel(createOptions = () => ({})) {
  const fixture = {};
  beforeAll(async () => {
    const { settings, adapters } = await createOptions();
    fixture.model = await startModelServer();
    fixture.server = await startTestServer({
      settings: { ...fixture.model.settings, ...settings },
      adapters,
    });
  });
  beforeEach(async () => {
    fixture.model.reset();
    fixture.parent = await fixture.server.createFamily();
    await decideAiConsent(fixture.parent);
  });
  afterAll(() => Promise.all([fixture.server.stop(), fixture.model.stop()]));
  return fixture;
}

export function sendTranscript(client, transcript = UNCLEAR_TRANSCRIPT) {
  return client.post("/ai/voice", { transcript });
}
