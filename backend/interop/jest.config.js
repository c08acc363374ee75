const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find((project) => project.displayName === "backend"),
  displayName: "interop",
  rootDir: "../..",
  roots: ["<rootDir>/backend/interop"],
  testTimeout,
};
