import { CODE_LENGTH, bareCode } from '@jabita/core/codes';
import { useState } from 'react';
import { useReferralQuery } from '../../store/account-api';
import { chose } from '../../store/choices';
import { useAppDispatch, useAppSelector } from '../../store/store';

export interface ReferralCode {
  typed: string;
  isKnown: boolean;
  isWrong: boolean;
  type(text: string): void;
  /** False for a code that cannot be right: it counts only now, so a typo would lose the points. */
  confirm(): boolean;
}

export function useReferralCode(): ReferralCode {
  const dispatch = useAppDispatch();
  const typed = useAppSelector((state) => state.choices.referralCode);
  const [refusedCode, setRefusedCode] = useState<string>();

  const code = bareCode(typed);
  const isWhole = code.length === CODE_LENGTH;
  const { currentData, error } = useReferralQuery(code, { skip: !isWhole });
  const isUnknown = error !== undefined && error.code === 'not_found';

  return {
    typed,
    isKnown: currentData !== undefined,
    isWrong: isUnknown || code === refusedCode,
    type: (referralCode) => dispatch(chose({ referralCode })),
    confirm() {
      const canBeRight = code === '' || (isWhole && !isUnknown);
      if (!canBeRight) setRefusedCode(code);
      return canBeRight;
    },
  };
}
