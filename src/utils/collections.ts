export const toggleItem = <Item>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];

export const moveItem = <Item>(items: readonly Item[], fromIndex: number, toIndex: number) => {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
};

export const splitIntoChunks = <Item>(items: readonly Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
