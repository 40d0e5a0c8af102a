import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { selectProvinceName } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';

export function Destination(): ReactNode {
  return <Pill icon="location" label={useAppSelector(selectProvinceName)} />;
}
