// Splits Chinese by a unigram model whose only inputs are the headwords and their frequency ranks.
const HAN_RUN_PATTERN = /(\p{Script=Han}+)/u;
const MAX_WORD_LENGTH = 8;

// By Zipf's law a word's probability is about 0.1 / rank. A cost is a negative log probability.
const ZIPF_COEFFICIENT = 0.1;
const UNLISTED_CHARACTER_RANK = 100000;

const calculateCost = rank => Math.log(rank / ZIPF_COEFFICIENT);

const splitHanRun = (run, ranksByForm) => {
  const characters = [...run];
  // bestSplits[index] starts the lowest-cost split of the characters from index on.
  const bestSplits = new Array(characters.length + 1).fill({cost: 0});
  for (let start = characters.length - 1; start >= 0; start -= 1) {
    const maxEnd = Math.min(characters.length, start + MAX_WORD_LENGTH);
    let form = '';
    bestSplits[start] = {cost: Infinity};
    for (let end = start + 1; end <= maxEnd; end += 1) {
      form += characters[end - 1];
      const rank =
        ranksByForm.get(form) ??
        (end === start + 1 ? UNLISTED_CHARACTER_RANK : Infinity);
      const cost = calculateCost(rank) + bestSplits[end].cost;
      if (cost < bestSplits[start].cost) {
        bestSplits[start] = {cost, form, end};
      }
    }
  }
  const forms = [];
  for (
    let index = 0;
    index < characters.length;
    index = bestSplits[index].end
  ) {
    forms.push(bestSplits[index].form);
  }
  return forms;
};

/** Joins adjacent unlisted characters, which are usually one name or rare word. */
const joinUnlistedForms = (forms, ranksByForm) => {
  const joinedForms = [];
  for (const form of forms) {
    const lastForm = joinedForms.at(-1);
    const canJoin =
      lastForm?.length < MAX_WORD_LENGTH &&
      !ranksByForm.has(lastForm) &&
      !ranksByForm.has(form);
    joinedForms.push(canJoin ? joinedForms.pop() + form : form);
  }
  return joinedForms;
};

/** Splits `text` into tokens `{text, form?}`. Only a word has a `form`. Ranks start at 1. */
export const splitChineseText = (text, ranksByForm) =>
  text
    .split(HAN_RUN_PATTERN)
    .flatMap((run, index) =>
      index % 2 === 1
        ? joinUnlistedForms(splitHanRun(run, ranksByForm), ranksByForm).map(
            form => ({text: form, form}),
          )
        : {text: run},
    )
    .filter(token => token.text);
