// A zone that no test family lives in, so that code which reads the process's zone fails its tests.
process.env.TZ = "Asia/Kathmandu";

const ESM_ONLY_PACKAGES = ["jose", "stemmer"];

function defineNodeProject(displayName, testDirectory) {
  return {
    displayName,
    roots: [`<rootDir>/${testDirectory}`],
    testMatch: ["**/*.test.ts"],
    transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join("|")})/)`],
    setupFiles: ["<rootDir>/backend/tests/support/resetSqliteAddon.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject("domain", "domain/tests"),
    defineNodeProject("backend", "backend/tests"),
    defineNodeProject("sync", "mobile/tests"),
    "<rootDir>/mobile",
  ],
};
