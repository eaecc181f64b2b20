import {
  acceptFriendRequest,
  blockUser,
  deleteFriendRequest,
  removeFriend,
  sendFriendRequest,
  unblockUser,
} from '../../../services/api/social';
import {useSocialMutation} from '../queries';
import strings from './strings';

export const BLOCK_ACTION = {
  label: strings.block,
  icon: 'cancel',
  sendRequest: blockUser,
  confirmation: {
    formatTitle: strings.formatBlockTitle,
    message: strings.blockMessage,
  },
};

/** The actions on a user, by the viewer's relationship to them. */
export const RELATIONSHIP_ACTIONS = {
  self: [],
  none: [
    {
      label: strings.sendRequest,
      icon: 'account-plus',
      isPrimary: true,
      sendRequest: sendFriendRequest,
    },
    BLOCK_ACTION,
  ],
  requestSent: [
    {
      label: strings.cancelRequest,
      icon: 'close',
      sendRequest: deleteFriendRequest,
    },
    BLOCK_ACTION,
  ],
  requestReceived: [
    {
      label: strings.accept,
      icon: 'check',
      isPrimary: true,
      sendRequest: acceptFriendRequest,
    },
    {label: strings.decline, icon: 'close', sendRequest: deleteFriendRequest},
    BLOCK_ACTION,
  ],
  friend: [
    {
      label: strings.unfriend,
      icon: 'account-minus',
      sendRequest: removeFriend,
      confirmation: {
        formatTitle: strings.formatUnfriendTitle,
        message: strings.unfriendMessage,
      },
    },
    BLOCK_ACTION,
  ],
  blocked: [
    {
      label: strings.unblock,
      icon: 'lock-open-variant',
      isPrimary: true,
      sendRequest: unblockUser,
    },
  ],
};

/** `mutate(action)` applies one of the actions to `userId`. */
export const useRelationshipMutation = (userId, options) =>
  useSocialMutation(
    (apiClient, action) => action.sendRequest(apiClient, userId),
    options,
  );
