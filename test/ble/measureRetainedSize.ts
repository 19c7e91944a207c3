/**
 * Counts the properties, collection entries and bytes that are reachable from `roots` without passing through
 * `boundaries`. Unlike the heap size it is deterministic. It cannot see what only a closure holds.
 */
export function measureRetainedSize(roots: object[], boundaries: object[]): number {
  const visitedObjects = new Set<unknown>(boundaries);
  const pendingValues: unknown[] = [...roots];
  let size = 0;

  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    size += 1;
    if (typeof value !== 'object' || value === null || visitedObjects.has(value)) continue;
    visitedObjects.add(value);

    if (ArrayBuffer.isView(value)) size += value.byteLength;
    else if (value instanceof Map || value instanceof Set) pendingValues.push(...value.values());
    else pendingValues.push(...Object.values(value));
  }
  return size;
}
