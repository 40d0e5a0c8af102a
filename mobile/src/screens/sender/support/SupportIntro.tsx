import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { IconTile } from '../../../components/ui/IconTile';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../i18n/wording';
import { space } from '../../../theme/tokens';

export function SupportIntro({ orderNumber }: { orderNumber?: string }): ReactNode {
  const { t } = useWording();
  return (
    <Column style={styles.intro}>
      <IconTile icon="chatbubbles" tone="success" large />
      <Text variant="heading" role="heading" centered>
        {t('support.title')}
      </Text>
      <Text color="textSoft" centered>
        {t('support.hours')}
      </Text>
      {orderNumber !== undefined && (
        <Pill icon="receipt" label={t('support.aboutOrder', { number: orderNumber })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center', paddingVertical: space.sm } });
