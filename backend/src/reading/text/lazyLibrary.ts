import { createRequire } from "node:module";

const requireModule = createRequire(__filename);

/** Returns a function that loads a package on its first call, so that it stays out of server start-up. */
export function loadOnFirstUse<Library>(packageName: string): () => Library {
  let library: Library | undefined;
  return () => (library ??= requireModule(packageName) as Library);
}
