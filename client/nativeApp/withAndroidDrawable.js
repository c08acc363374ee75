const { cp } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Config plugin that copies `imagePath`, relative to the app, to `resourcePath` in the Android resource directory. */
exports.withAndroidDrawable = (config, { imagePath, resourcePath }) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, imagePath),
        path.join(platformProjectRoot, "app/src/main/res", resourcePath),
      );
      return modConfig;
    },
  ]);
