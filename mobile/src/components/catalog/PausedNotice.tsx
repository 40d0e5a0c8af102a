import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectProvince } from '../../store/catalog';
import { useAppSelector } from '../../store/store';
import { Notice } from '../ui/Notice';

export function PausedNotice(): ReactNode {
  const { t } = useWording();
  const province = useAppSelector(selectProvince);
  if (!province || province.active) return null;

  const paused = t('shop.paused', { province: province.name });
  return <Notice icon="pause-circle" text={[paused, province.notice].filter(Boolean).join(' ')} />;
}
