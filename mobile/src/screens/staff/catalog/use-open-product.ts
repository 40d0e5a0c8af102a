import { useState } from 'react';
import type { ScreenProps } from '../../../types/routes';

interface OpenProduct {
  openId?: string;
  hasUnsaved: boolean;
  setHasUnsaved(hasUnsaved: boolean): void;
  question: { visible: boolean; onLeave(): void; onStay(): void };
}

/**
 * The product beside the list follows the address, unless it has unsaved edits. So a row, the
 * sidebar and the browser's Back all lead to the same question.
 */
export function useOpenProduct({ route, navigation }: ScreenProps<'Catalog'>): OpenProduct {
  const wantedId = route.params?.productId;
  const [openId, setOpenId] = useState(wantedId);
  const [hasUnsaved, setHasUnsaved] = useState(false);
  if (wantedId !== openId && !hasUnsaved) setOpenId(wantedId);

  return {
    openId,
    hasUnsaved,
    setHasUnsaved,
    question: {
      visible: wantedId !== openId,
      onLeave: () => setHasUnsaved(false),
      onStay: () => navigation.navigate('Catalog', { productId: openId }),
    },
  };
}
