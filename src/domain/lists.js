/** Takes one element from each list in turn, until all lists are exhausted. */
export const interleaveLists = lists => {
  const maxLength = Math.max(0, ...lists.map(list => list.length));
  return Array.from({length: maxLength}, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
};

/** Returns a shuffled copy. `random` returns a number in [0, 1). */
export const shuffleList = (list, random) =>
  list
    .map(element => ({element, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({element}) => element);

export const indexById = list =>
  new Map(list.map(element => [element.id, element]));
