/** `Array.prototype.map` that yields its progress after every `itemsPerStep` items. */
export function* mapInSteps(items, mapItem, itemsPerStep = 2000) {
  const results = [];
  for (let index = 0; index < items.length; index++) {
    results[index] = mapItem(items[index], index);
    if ((index + 1) % itemsPerStep === 0) yield (index + 1) / items.length;
  }
  return results;
}
