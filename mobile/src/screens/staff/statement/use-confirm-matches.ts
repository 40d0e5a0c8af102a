import type { StatementLine } from '@jabita/core/api/statements';
import { useState } from 'react';
import { isRefusal } from '../../../services/http';
import { asFailure } from '../../../store/api';
import type { Failure } from '../../../types/failure';
import { useLineActions } from './use-line-actions';

export interface Tally {
  confirmed: number;
  refused: StatementLine[];
  /** What ended the run early, and how many lines had no answer by then. */
  cut?: { failure: Failure; left: number };
}

interface Confirming {
  confirm(matches: StatementLine[]): Promise<void>;
  busy: boolean;
  tally?: Tally;
  forget(): void;
}

export function useConfirmMatches(readAgain: () => unknown): Confirming {
  const { pay } = useLineActions();
  const [state, setState] = useState<{ busy: boolean; tally?: Tally }>({ busy: false });

  async function payEach(matches: StatementLine[]): Promise<Tally> {
    const tally: Tally = { confirmed: 0, refused: [] };
    for (const [index, line] of matches.entries()) {
      if (!line.orderId) continue;
      const { error } = await pay(line, line.orderId);
      const failure = error && asFailure(error);
      if (!failure) tally.confirmed += 1;
      else if (isRefusal(failure)) tally.refused.push(line);
      else return { ...tally, cut: { failure, left: matches.length - index } };
    }
    return tally;
  }

  return {
    ...state,
    async confirm(matches) {
      setState({ busy: true });
      const tally = await payEach(matches);
      setState({ busy: true, tally });
      await readAgain();
      setState({ busy: false, tally });
    },
    forget: () => setState({ busy: false }),
  };
}
