export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item) {
  const peers = groups.get(key);
  if (peers) peers.push(item);
  else groups.set(key, [item]);
}
