import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { useWording } from '../../../i18n/wording';
import type { Countdown } from './countdown';

const LOOKS = {
  left: { icon: 'time', tone: 'info' },
  late: { icon: 'warning', tone: 'danger' },
  expires: { icon: 'time', tone: 'warning' },
} as const;

export function CountdownPill({ kind, span }: Countdown): ReactNode {
  return <Pill {...LOOKS[kind]} label={useWording().t(`staffOrders.clock.${kind}`, { span })} />;
}
