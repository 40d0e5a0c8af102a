import type { PushPermission } from '../services/notification-types';
import { notifications } from '../services/notifications';
import { api } from './api';
import { selectProfile } from './profile';
import type { State } from './store';

// A query, so that every screen has one answer and it is read again on return from the settings.
export const { usePushPermissionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pushPermission: build.query<PushPermission, void>({
      queryFn: async () => ({ data: await notifications.permission() }),
    }),
  }),
});

export function selectWantsNotifications(state: State): boolean {
  return selectProfile(state)?.notifications ?? false;
}
