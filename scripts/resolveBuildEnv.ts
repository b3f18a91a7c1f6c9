type Variables = Record<string, string | undefined>;

/** Keys, client ids and URIs. Anything else could break the generated Java or Objective-C. */
const VALUE_PATTERN = /^[\w.:/~+-]*$/;

/** Returns a value for each name in defaults, from the first source that has one. */
export function resolveBuildEnv(sources: {
  environment: Variables;
  envFile: Variables;
  defaults: Variables;
}): Record<string, string> {
  const { environment, envFile, defaults } = sources;
  const unknownNames = Object.keys(envFile).filter(name => !(name in defaults));
  if (unknownNames.length > 0) {
    throw new Error(
      `.env is compiled into the app, so it may hold only the names in .env.example. Remove ${unknownNames.join(', ')}.`,
    );
  }
  return Object.fromEntries(
    Object.keys(defaults).map(name => {
      const value = environment[name] || envFile[name] || defaults[name] || '';
      if (!VALUE_PATTERN.test(value)) {
        throw new Error(`${name} must match ${VALUE_PATTERN}`);
      }
      return [name, value];
    }),
  );
}
