import appConfig from "../app.config";

test("iOS has the usage description that the share sheet's Save Image action requires", () => {
  expect(appConfig.ios.infoPlist).toHaveProperty("NSPhotoLibraryAddUsageDescription");
});
