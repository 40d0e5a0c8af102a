import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { Notice } from '../../../components/ui/Notice';
import { useShell } from '../../../hooks/use-shell';
import { useWording } from '../../../i18n/wording';
import { queuedEdits } from '../../../store/session/queued-edits';
import { useAppSelector } from '../../../store/store';

export function SignOut(): ReactNode {
  const { t } = useWording();
  const { session } = useShell();
  const hasUnsent = useAppSelector((state) => queuedEdits(state.edits).length > 0);
  const [isAsking, setIsAsking] = useState(false);

  function signOut(): void {
    setIsAsking(false);
    void session.signOut();
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.label')}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirm={{
          kind: hasUnsent ? 'danger' : 'primary',
          label: t('settings.signOut.confirm'),
          onPress: signOut,
        }}
        onClose={() => setIsAsking(false)}
      >
        {hasUnsent && <Notice icon="cloud-offline-outline" text={t('settings.signOut.unsent')} />}
      </Dialog>
    </>
  );
}
