/** Returns the live memory in MB. Large strings can be stored outside the JavaScript heap, so external memory counts too. */
export function measureMemoryUse(): number {
  if (globalThis.gc === undefined) throw new Error('Expected node to run with --expose-gc');
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external } = process.memoryUsage();
  return (heapUsed + external) / 1e6;
}
