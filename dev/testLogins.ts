export const TEST_LOGINS = {
  dana: { email: "dana@wrenhouse.test", label: "Dana, parent" },
  alex: { email: "alex@wrenhouse.test", label: "Alex, adult" },
  mia: { email: "mia@wrenhouse.test", label: "Mia, child" },
  robin: { email: "robin@wrenhouse.test", label: "Robin, free plan" },
};
