export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

/** Removes `item` if it is present, and otherwise appends it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function findById<Item extends { id: string }>(
  items: Item[] | undefined,
  id: string | null | undefined
): Item | undefined {
  return items?.find((item) => item.id === id);
}
