/** A bigger bundle is slower to load, and a relaunched watch is blind until it has. */
const MOST_BYTECODE_BYTES = 6_000_000;

export interface Bundle {
  /** As its source map lists them: from the project's root, with a leading slash. */
  sources: string[];
  /** Null when it was exported as JavaScript. */
  bytecodeBytes: number | null;
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

export function faultsIn({ sources, bytecodeBytes }: Bundle): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  const faults = paths.filter((path) => /^(dev|test)\//.test(path)).map((path) => `it holds ${path}`);
  // Should the map ever name files another way, the search above would pass on anything.
  if (!paths.includes('index.ts')) faults.push('its source map does not list index.ts');
  if (bytecodeBytes !== null && bytecodeBytes > MOST_BYTECODE_BYTES) {
    faults.push(`its bytecode is over ${megabytes(MOST_BYTECODE_BYTES)}`);
  }
  return faults;
}
