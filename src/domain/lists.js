/** Takes one element from each list in turn, until all lists are exhausted. */
export const interleaveLists = lists => {
  const maxLength = Math.max(0, ...lists.map(list => list.length));
  return Array.from({length: maxLength}, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
};

const sortByIndexKey = (list, getSortKey) =>
  list
    .map((element, index) => ({element, sortKey: getSortKey(index)}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({element}) => element);

/** Returns a shuffled copy. `random` returns a number in [0, 1). */
export const shuffleList = (list, random) =>
  sortByIndexKey(list, () => random());

/** Returns a shuffled copy in which earlier elements tend to stay earlier. */
export const shuffleRankedList = (list, random) =>
  sortByIndexKey(list, index => (index + 1) * random());

export const indexById = list =>
  new Map(list.map(element => [element.id, element]));

export const sumValues = values =>
  values.reduce((sum, value) => sum + value, 0);
