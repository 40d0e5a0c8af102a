import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { useWording } from '../../../i18n/wording';

export function ExpressPill(): ReactNode {
  return <Pill icon="flash" tone="accent" label={useWording().t('order.speed.express')} />;
}
