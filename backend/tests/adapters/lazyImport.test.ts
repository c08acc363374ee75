import { createLazyImport } from "../../src/adapters/lazyImport";

test("concurrent calls share one import", async () => {
  const importModule = jest.fn(async () => "module");
  const importLazily = createLazyImport(importModule);
  expect(await Promise.all([importLazily(), importLazily()])).toEqual(["module", "module"]);
  expect(importModule).toHaveBeenCalledTimes(1);
});

test("other work runs before and after the import", async () => {
  const steps = [];
  const importLazily = createLazyImport(async () => {
    steps.push("import");
    setImmediate(() => steps.push("later work"));
  });
  setImmediate(() => steps.push("earlier work"));
  await importLazily();
  expect(steps).toEqual(["earlier work", "import", "later work"]);
});
