import { loadSettings } from "../../src/config/settings";
import { setUpServer } from "../support/setUpServer";

describe("by default", () => {
  const server = setUpServer();

  test("no provider is listed", async () => {
    expect(await server.anonymous.get("/auth/providers")).toEqual({ providers: [] });
  });

  test("no sign-in can start", async () => {
    expect((await server.anonymous.send("POST", "/auth/provider/apple/start")).status).toBe(409);
  });
});

describe("with both providers in the settings", () => {
  const server = setUpServer({
    settings: {
      APPLE_CLIENT_IDS: "app.wrenhouse.phone",
      OPENID_ISSUER: "https://accounts.google.com/",
      OPENID_CLIENT_ID: "client",
      OPENID_CLIENT_SECRET: "secret",
    },
  });

  test("each is listed by name", async () => {
    expect((await server.anonymous.get("/auth/providers")).providers).toEqual([
      { id: "apple", name: "Apple" },
      { id: "openid", name: "Google" },
    ]);
  });
});

test("an incomplete provider names its missing setting", () => {
  const environment = {
    APP_SECRET: "a".repeat(32),
    SMTP_URL: "smtp://mail.example",
    MAIL_FROM: "hello@example.com",
    OPENID_ISSUER: "https://sso.example",
    OPENID_CLIENT_ID: "client",
  };
  expect(() => loadSettings(environment)).toThrow("OPENID_CLIENT_SECRET: is required with OPENID_ISSUER");
});
