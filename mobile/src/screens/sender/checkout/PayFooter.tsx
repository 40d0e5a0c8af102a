import { lineProblem } from '@jabita/core/cart';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TotalButton } from '../../../components/cart/TotalButton';
import { Notice } from '../../../components/ui/Notice';
import { SecondTapShield } from '../../../components/ui/SecondTapShield';
import type { TextKey } from '../../../i18n/translate';
import { useWording } from '../../../i18n/wording';
import { selectFlaggedLines } from '../../../store/cart';
import { selectProvince, selectProvinceId } from '../../../store/catalog';
import { selectMethod, selectRecipient } from '../../../store/checkout-purchase';
import { selectIsOnline } from '../../../store/connection';
import { selectIsCartSaved } from '../../../store/edits';
import { useAppSelector, type State } from '../../../store/store';
import type { Placing } from './use-place-order';

function selectObstacle(state: State): TextKey | undefined {
  if (!selectRecipient(state)) return 'checkout.needsRecipient';
  if (!selectProvince(state)?.active) return 'errors.province_paused';
  const [flagged] = selectFlaggedLines(state);
  const problem = flagged && lineProblem(selectProvinceId(state), flagged);
  if (problem) return `errors.${problem.code}`;
  return selectMethod(state) ? undefined : 'checkout.noMethods';
}

export function PayFooter({ isSending, refusal, pay }: Placing): ReactNode {
  const { t } = useWording();
  const obstacleKey = useAppSelector(selectObstacle);
  const obstacle = obstacleKey && t(obstacleKey);
  const isOnline = useAppSelector(selectIsOnline);
  const isCartSaved = useAppSelector(selectIsCartSaved);

  if (!isOnline) return <TotalButton disabled label={t('checkout.connectToPay')} />;
  return (
    <>
      {refusal !== undefined && refusal !== obstacle && <Notice tone="danger" text={refusal} />}
      <TotalButton
        label={t(isCartSaved ? 'checkout.pay' : 'checkout.savingCart')}
        obstacle={obstacle}
        disabled={obstacle !== undefined}
        busy={isSending || !isCartSaved}
        onPress={() => {
          Keyboard.dismiss();
          pay();
        }}
      />
      <SecondTapShield />
    </>
  );
}
