import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  visible: boolean;
  placement: 'flex-end' | 'center';
  onClose(): void;
  children: ReactNode;
}
