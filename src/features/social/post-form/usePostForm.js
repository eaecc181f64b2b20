import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {v5 as deriveUuid} from 'uuid';
import {normalizePostText} from '../../../domain/posts';
import {useAccount} from '../../../hooks/useAccount';
import {useExclusiveMutation} from '../../../hooks/useExclusiveMutation';
import {ApiError, OFFLINE_ERROR_CODE} from '../../../services/api/client';
import {createPost} from '../../../services/api/social';
import {deletePostDraft, savePostDraft} from '../../../services/postDraft';
import {useServices} from '../../../services/ServicesContext';
import {showToast} from '../../../store/uiStore';
import {FEED_QUERY_KEY} from '../queries';
import strings from './strings';

// An unchanged draft gives the same id, so that a lost response does not lead to a second post.
const buildPost = ({id: draftId, text, attachment}) => {
  const content = {
    text: normalizePostText(text),
    attachedWordId: attachment?.cardId,
    attachedResultId: attachment?.gameResultId,
  };
  return {id: deriveUuid(JSON.stringify(content), draftId), ...content};
};

/** Saves each change of the form as the account's draft, until the post is published. */
export const usePostForm = (userId, defaultValues) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {apiClient} = useServices();
  const {requestSync} = useAccount();
  const {control, handleSubmit, subscribe} = useForm({defaultValues});

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => savePostDraft(userId, values),
      }),
    [subscribe, userId],
  );

  const publication = useExclusiveMutation(
    useMutation({
      mutationFn: async draft => {
        await savePostDraft(userId, draft);
        // The server copies the attachment from its own records.
        if (draft.attachment && !(await requestSync())) {
          throw new ApiError(OFFLINE_ERROR_CODE, 'attachment is not synced');
        }
        await createPost(apiClient, buildPost(draft));
      },
      onSuccess: () => {
        queryClient.invalidateQueries({queryKey: FEED_QUERY_KEY});
        showToast(strings.published);
        return deletePostDraft(userId);
      },
    }),
  );

  const submitPost = handleSubmit(draft =>
    publication.mutate(draft, {onSuccess: () => navigation.goBack()}),
  );

  return {control, publication, submitPost};
};
