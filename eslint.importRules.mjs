// Both rules count type-only imports, which the `no-cycle` of eslint-plugin-import skips.
import path from "node:path";
import ts from "typescript";

/** Returns the files that `sourceFile` imports or re-exports by a relative path, each with its statement. */
function listImports(program, sourceFile) {
  return sourceFile.statements.flatMap((statement) => {
    if (!statement.moduleSpecifier?.text.startsWith(".")) return [];
    const symbol = program.getTypeChecker().getSymbolAtLocation(statement.moduleSpecifier);
    const importedFile = symbol?.declarations?.find(ts.isSourceFile);
    return importedFile ? [{ statement, importedFile }] : [];
  });
}

/** Makes a rule that reports each import for which `describeViolation` returns a message. */
function defineImportRule(schema, describeViolation) {
  return {
    meta: { type: "problem", schema },
    create: (context) => ({
      Program(programNode) {
        const { program, esTreeNodeToTSNodeMap, tsNodeToESTreeNodeMap } = context.sourceCode.parserServices;
        const sourceFile = esTreeNodeToTSNodeMap.get(programNode);
        for (const { statement, importedFile } of listImports(program, sourceFile)) {
          const message = describeViolation({ program, sourceFile, importedFile }, ...context.options);
          if (message) context.report({ node: tsNodeToESTreeNodeMap.get(statement), message });
        }
      },
    }),
  };
}

function describeCycle({ program, sourceFile, importedFile }) {
  // A breadth-first search: iterating a Map also visits the entries that are added meanwhile.
  const chainsByFile = new Map([[importedFile, [sourceFile, importedFile]]]);
  for (const [file, chain] of chainsByFile) {
    if (file === sourceFile)
      return `Import cycle: ${chain.map(({ fileName }) => path.basename(fileName)).join(" → ")}.`;
    for (const { importedFile: nextFile } of listImports(program, file)) {
      if (!chainsByFile.has(nextFile)) chainsByFile.set(nextFile, [...chain, nextFile]);
    }
  }
}

/** Returns the longest entry of `layers` that is the file, or a directory above it. */
function findLayer({ fileName }, { rootDirectory, layers }) {
  const filePath = path.resolve(fileName) + path.sep;
  return layers
    .filter((layer) => filePath.startsWith(path.join(rootDirectory, layer, path.sep)))
    .sort((first, second) => second.length - first.length)[0];
}

function describeUpwardImport({ sourceFile, importedFile }, options) {
  const layer = findLayer(sourceFile, options);
  const importedLayer = findLayer(importedFile, options);
  if (!layer || !importedLayer)
    return `No layer in eslint.config.mjs holds ${(layer ? importedFile : sourceFile).fileName}.`;
  if (options.layers.indexOf(importedLayer) < options.layers.indexOf(layer))
    return `"${layer}" must not import "${importedLayer}", which is above it in eslint.config.mjs.`;
}

export default {
  rules: {
    "no-cycle": defineImportRule([], describeCycle),
    "no-upward-import": defineImportRule(
      [{ type: "object", required: ["rootDirectory", "layers"] }],
      describeUpwardImport,
    ),
  },
};
