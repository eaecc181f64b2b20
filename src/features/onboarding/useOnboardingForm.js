import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {updateSettings} from '../../db/settings';
import {normalizeUsername, suggestUsername} from '../../domain/account';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {useAccount} from '../../hooks/useAccount';
import {invalidateLocalQueries} from '../../hooks/useLocalQuery';
import {updateAccount} from '../../services/api/account';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';

const createDefaultValues = () => {
  const {targets, zhLevel, enLevel, dailyGoal, reminderTime} = DEFAULT_SETTINGS;
  return {
    targets,
    zhLevel,
    enLevel,
    dailyGoal,
    reminderTime,
    username: suggestUsername(Math.random),
  };
};

/** `fieldNames` has one entry per step. `suggestedSettings` is the result of a level check. */
export const useOnboardingForm = suggestedSettings => {
  const {apiClient} = useServices();
  const {database, requestSync} = useAccount();
  const queryClient = useQueryClient();
  const setUser = useSessionStore(state => state.setUser);
  const [defaultValues] = useState(createDefaultValues);
  const {control, handleSubmit, setValue} = useForm({
    defaultValues,
    mode: 'onChange',
  });
  const targets = useWatch({control, name: 'targets'});

  useEffect(() => {
    for (const [name, value] of Object.entries(suggestedSettings ?? {})) {
      setValue(name, value);
    }
  }, [suggestedSettings, setValue]);

  const submission = useMutation({
    // The username marks onboarding as complete, so it is saved after the settings.
    mutationFn: async ({username, ...settings}) => {
      await updateSettings(database, settings);
      await invalidateLocalQueries(queryClient);
      return updateAccount(apiClient, {username: normalizeUsername(username)});
    },
    onSuccess: user => {
      setUser(user);
      requestSync();
    },
  });

  return {
    control,
    fieldNames: [
      'targets',
      ...targets.map(lang => `${lang}Level`),
      'dailyGoal',
      'reminderTime',
      'username',
    ],
    submission,
    submitForm: handleSubmit(values => submission.mutate(values)),
  };
};
