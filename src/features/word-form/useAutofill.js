import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {findEntriesByForms} from '../../db/dictionary';
import {
  getAutofillFields,
  isHeadwordOf,
  normalizeHeadword,
  normalizeReading,
  validateHeadword,
} from '../../domain/words';
import {useAccount} from '../../hooks/useAccount';
import {getReading} from '../../services/api/readings';
import {useServices} from '../../services/ServicesContext';

const UPDATE_OPTIONS = {shouldDirty: true, shouldValidate: true};

/** Returns the `fields` to fill, or the `candidates` of which the learner must select one. */
const lookUpWord = async ({database, apiClient}, {lang, headword}) => {
  const entriesByForm = await findEntriesByForms(database, {
    lang,
    forms: [headword],
  });
  const entries = entriesByForm
    .get(headword)
    .filter(entry => validateHeadword(entry.headword, lang) === true);
  const exactEntries = entries.filter(entry => isHeadwordOf(headword, entry));
  if (exactEntries.length === 1) {
    return {fields: getAutofillFields(exactEntries[0])};
  }
  if (entries.length > 0) {
    return {candidates: entries};
  }
  const {reading} = await getReading(apiClient, {lang, headword});
  return {
    fields: {
      reading: normalizeReading(reading ?? '', lang),
      meaningMn: '',
      examples: [],
      sourceEntryId: null,
    },
  };
};

/** Fills the fields that are empty or were last filled by it, so typed text is never replaced. */
export const useAutofill = form => {
  const {database} = useAccount();
  const {apiClient} = useServices();
  const previousFieldsRef = useRef({});

  const fillFields = fields => {
    for (const [name, value] of Object.entries(fields)) {
      const currentValue = form.getValues(name);
      const isAutofilled =
        JSON.stringify(currentValue) ===
        JSON.stringify(previousFieldsRef.current[name]);
      if (!currentValue?.length || isAutofilled) {
        form.setValue(name, value, UPDATE_OPTIONS);
      }
    }
    previousFieldsRef.current = fields;
  };
  const lookup = useMutation({
    mutationFn: word => lookUpWord({database, apiClient}, word),
    onSuccess: ({fields}, {headword}) => {
      const currentHeadword = normalizeHeadword(form.getValues('headword'));
      if (fields && headword === currentHeadword) {
        fillFields(fields);
      }
    },
  });
  const selectEntry = entry => {
    lookup.reset();
    form.setValue('headword', entry.headword, UPDATE_OPTIONS);
    fillFields(getAutofillFields(entry));
  };
  return {lookup, selectEntry};
};
