import type { Order } from '@jabita/core/api/orders';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWording } from '../../i18n/wording';
import { useTransferInstructionsQuery } from '../../store/payment-api';
import { themedStyles, useColors } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { FailureNotice } from '../forms/FailureNotice';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { CopyRow } from './CopyRow';
import { transferRows } from './transfer-rows';

export function TransferDetails({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const { link } = useColors();
  const { t, language } = useWording();
  const { currentData: instructions, error, refetch } = useTransferInstructionsQuery(order.id);

  if (!instructions) {
    return error ? (
      <FailureNotice error={error} onRetry={refetch} />
    ) : (
      <ActivityIndicator color={link} aria-label={t('common.loading')} />
    );
  }
  return (
    <>
      <Column gap="xs">
        <Text variant="section" role="heading">
          {t(instructions.zelleRecipient ? 'payment.transfer.byZelle' : 'payment.transfer.byBank')}
        </Text>
        <Text variant="small" color="textSoft">
          {t('payment.transfer.how')}
        </Text>
      </Column>
      <Column style={styles.rows}>
        {transferRows(instructions, language).map(({ name, ...row }) => (
          <CopyRow key={name} label={t(`payment.transfer.${name}`)} {...row} />
        ))}
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: {
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
