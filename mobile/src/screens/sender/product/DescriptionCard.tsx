import type { Product } from '@jabita/core/api/catalog';
import { descriptionIn } from '@jabita/core/description';
import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

export function DescriptionCard({ product }: { product: Product }): ReactNode {
  const { t, language } = useWording();
  const { summary, contents } = descriptionIn(language, product);
  if (!summary && contents.length === 0) return null;

  return (
    <Card>
      {summary !== '' && <Text color="textSoft">{summary}</Text>}
      {contents.length > 0 && (
        <>
          <Text variant="strong" role="heading">
            {t('shop.contents')}
          </Text>
          <Column role="list">
            {contents.map(({ count, name, unit }, index) => (
              <Row key={index} gap="md" role="listitem">
                {count ? <Pill label={`${count} ×`} /> : <Icon name="checkmark" color="link" />}
                <Text style={layout.fill}>{name}</Text>
                {unit !== undefined && (
                  <Text variant="small" color="textMuted">
                    {unit}
                  </Text>
                )}
              </Row>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}
