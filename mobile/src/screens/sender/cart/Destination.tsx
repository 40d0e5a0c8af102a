import { PROVINCE_NAMES } from '@jabita/core/provinces';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/ui/Pill';
import { selectProvinceId } from '../../../store/catalog';
import { useAppSelector } from '../../../store/store';

export function Destination(): ReactNode {
  return <Pill icon="location" label={PROVINCE_NAMES[useAppSelector(selectProvinceId)]} />;
}
