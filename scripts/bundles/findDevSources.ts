const PRODUCTION_ENTRY = '/index.ts';
const DEV_SOURCE_PATTERN = /^\/(dev|test)\//;

/** Filters the `sources` of a source map, which Metro lists from the project root with a leading slash. */
export function findDevSources(sources: string[]): string[] {
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`sources lacks "${PRODUCTION_ENTRY}"; expected paths relative to the project root`);
  }
  return sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
}
