import type { Profile } from '@jabita/core/api/accounts';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { usePushPermission } from '../../../hooks/use-push-permission';
import { useWording } from '../../../i18n/wording';
import { profileChanged } from '../../../store/edits';
import { useAppDispatch } from '../../../store/store';

export function NotificationsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { state, ask, openSystemSettings } = usePushPermission();
  const isOn = profile.notifications;

  function toggle(notifications: boolean): void {
    dispatch(profileChanged({ notifications }));
    if (notifications) void ask();
  }

  return (
    <Card>
      <ToggleRow
        label={t('settings.notifications.label')}
        detail={t(`settings.notifications.${profile.email ? 'byMail' : 'bySms'}`)}
        value={isOn}
        onChange={toggle}
      />
      {isOn && state === 'undetermined' && (
        <Button
          kind="secondary"
          icon="notifications-outline"
          label={t('settings.notifications.ask')}
          onPress={() => void ask()}
        />
      )}
      {isOn && state === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          text={t(
            `settings.notifications.${openSystemSettings ? 'deniedOnPhone' : 'deniedInBrowser'}`,
          )}
          action={
            openSystemSettings && {
              label: t('settings.notifications.openSystemSettings'),
              onPress: () => void openSystemSettings(),
            }
          }
        />
      )}
    </Card>
  );
}
