// Gives recall(id, make), which calls `make` only for an id that it has not met lately. It holds
// two generations of `limit` results, so what is in use outlives each clearing.
export function createMemory(limit) {
  let recent = new Map();
  let older = new Map();
  return (id, make) => {
    const known = recent.get(id);
    if (known) return known;
    const result = older.get(id) ?? make();
    if (recent.size >= limit) [older, recent] = [recent, new Map()];
    recent.set(id, result);
    return result;
  };
}
