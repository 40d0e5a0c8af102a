import type { ReactNode } from 'react';
import { useWording } from '../../i18n/wording';
import { selectTotals } from '../../store/checkout-purchase';
import { selectCurrency } from '../../store/profile';
import { useAppSelector } from '../../store/store';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';

/** The next step towards paying, with the total in it and what stands in its way above it. */
export function TotalButton({
  obstacle,
  ...button
}: ButtonProps & { obstacle?: string }): ReactNode {
  const { money } = useWording();
  const { totalCents } = useAppSelector(selectTotals);
  const currency = useAppSelector(selectCurrency);
  return (
    <>
      {obstacle !== undefined && (
        <Text variant="small" color="textSoft" centered role="status">
          {obstacle}
        </Text>
      )}
      <Button amount={money(totalCents, currency)} {...button} />
    </>
  );
}
