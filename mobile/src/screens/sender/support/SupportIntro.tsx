import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Pill } from '../../../components/ui/Pill';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { layout } from '../../../theme/layout';

export function SupportIntro({ orderNumber }: { orderNumber?: string }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Row gap="md">
        <IconTile icon="chatbubbles" tone="success" />
        <View style={layout.fill}>
          <Text variant="section" role="heading">
            {t('support.title')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('support.hours')}
          </Text>
        </View>
      </Row>
      {orderNumber !== undefined && (
        <Row>
          <Pill icon="receipt" label={t('support.aboutOrder', { number: orderNumber })} />
        </Row>
      )}
    </>
  );
}
