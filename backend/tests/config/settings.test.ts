import { loadSettings } from "../../src/config/settings";

const REQUIRED = {
  APP_SECRET: "x".repeat(32),
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "hello@example.com",
};

test("the defaults are loopback and the free plan", () => {
  expect(loadSettings(REQUIRED)).toMatchObject({
    HOST: "127.0.0.1",
    DEFAULT_PLAN: "free",
    FETCH_ALLOW_HOSTS: [],
  });
});

test.each(Object.keys(REQUIRED))("a blank %s is reported by name", (name) => {
  expect(() => loadSettings({ ...REQUIRED, [name]: " " })).toThrow(`${name}: is required`);
});

test.each([
  ["APP_SECRET", "too short"],
  ["PORT", "eighty"],
  ["SMTP_URL", "mail.example.com"],
  ["PUBLIC_URL", "http://family.example.com"],
  ["DEFAULT_PLAN", "gold"],
])("an invalid %s (%s) is reported by name", (name, value) => {
  expect(() => loadSettings({ ...REQUIRED, [name]: value })).toThrow(`${name}: `);
});

test("spaces, letter case and list separators do not matter", () => {
  const settings = loadSettings({
    ...REQUIRED,
    DEFAULT_PLAN: " Premium ",
    FETCH_ALLOW_HOSTS: "nas.home, pi.home;",
  });
  expect(settings).toMatchObject({ DEFAULT_PLAN: "premium", FETCH_ALLOW_HOSTS: ["nas.home", "pi.home"] });
});
