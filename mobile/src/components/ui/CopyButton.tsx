import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useToast } from '../../hooks/use-toast';
import { useWording } from '../../i18n/wording';
import { IconButton } from './IconButton';

export function CopyButton({ what, text }: { what: string; text: string }): ReactNode {
  const { t } = useWording();
  const { say } = useToast();

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) say(t('common.copied'));
  }

  return (
    <IconButton
      icon="copy-outline"
      label={t('common.copy', { what })}
      onPress={() => void copy()}
    />
  );
}
