const VOWEL_SUFFIXES = ['ed', 'ing', 'er', 'est'];

const appendSuffixes = (stem, suffixes) =>
  suffixes.map(suffix => stem + suffix);

// Over-generates (both "visited" and "visitted"): forms are matched, never displayed.
const listRegularInflections = word => {
  if (/[^aeiou]y$/.test(word)) {
    return appendSuffixes(word.slice(0, -1), [
      'ies',
      'ied',
      'ier',
      'iest',
      'ying',
    ]);
  }
  if (word.endsWith('ie')) {
    return [`${word}s`, `${word}d`, `${word.slice(0, -2)}ying`];
  }
  if (word.endsWith('e')) {
    return appendSuffixes(word.slice(0, -1), ['es', 'eing', ...VOWEL_SUFFIXES]);
  }
  const forms = appendSuffixes(word, ['s', ...VOWEL_SUFFIXES]);
  if (/(?:[sxzo]|[cs]h)$/.test(word)) {
    forms.push(`${word}es`);
  }
  if (/[aeiou][^aeiouwxy]$/.test(word)) {
    forms.push(...appendSuffixes(word + word.slice(-1), VOWEL_SUFFIXES));
  }
  return forms;
};

/** A phrase inflects its first word ("mulls over") or its last ("credit cards"). */
const listPhraseInflections = phrase => {
  const [firstWord] = phrase.split(/[ -]/);
  const remainder = phrase.slice(firstWord.length);
  return [
    ...listRegularInflections(phrase),
    ...listRegularInflections(firstWord).map(form => form + remainder),
  ];
};

/** Lists the lower-case forms of `headword`: itself, `variantForms` and their regular inflections. */
export const listEnglishForms = (headword, variantForms = []) => {
  const baseForms = [headword, ...variantForms].map(form => form.toLowerCase());
  return [
    ...new Set([...baseForms, ...baseForms.flatMap(listPhraseInflections)]),
  ];
};
