import { buildSync } from 'esbuild';

// In a cycle, a module's top-level code can read an import that is still undefined.
it.each(['ios', 'android'])('has no import cycle on %s', platform => {
  const { inputs } = buildSync({
    entryPoints: ['index.js'],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.js': 'jsx' },
    resolveExtensions: [`.${platform}.ts`, '.ts', '.tsx', '.js'],
  }).metafile;
  const visitedPaths = new Set();

  function findCycles(path, ancestors = []) {
    if (ancestors.includes(path)) {
      return [ancestors.slice(ancestors.indexOf(path)).join(' > ')];
    }
    if (visitedPaths.has(path)) {
      return [];
    }
    visitedPaths.add(path);
    return inputs[path].imports
      .filter(({ external, kind }) => !external && kind !== 'dynamic-import')
      .flatMap(imported => findCycles(imported.path, [...ancestors, path]));
  }

  expect(inputs).toHaveProperty(['src/screens/map/MapScreen.tsx']);
  expect(Object.keys(inputs).flatMap(path => findCycles(path))).toEqual([]);
});
