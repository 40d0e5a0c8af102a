import type { Currency } from '@jabita/core/money';
import type { ReactNode } from 'react';
import { currencyOptions } from '../../../components/forms/options';
import { TablePicker } from '../../../components/tables/TablePicker';
import { Card } from '../../../components/ui/Card';
import { ChoiceTiles } from '../../../components/ui/ChoiceTiles';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import type { PickedFile } from '../../../types/picked-file';

/** The currency is never assumed: most banks' files do not state it. */
export interface Source {
  currency?: Currency;
  file?: PickedFile;
}

interface Props {
  source: Source;
  disabled: boolean;
  onChange(changed: Source): void;
}

export function SourceCard({ source: { currency, file }, disabled, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('staffPayments.statement.currency')}>
      <ChoiceTiles
        label={t('common.currency')}
        options={currencyOptions(t).map((option) => ({ ...option, disabled }))}
        value={currency}
        onChange={(chosen) => onChange({ currency: chosen })}
      />
      {!file && <Text color="textSoft">{t('staffPayments.statement.intro')}</Text>}
      <TablePicker
        file={file}
        disabled={disabled || !currency}
        onChange={(chosen) => onChange({ file: chosen })}
      />
    </Card>
  );
}
