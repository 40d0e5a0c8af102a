import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { TitleAndDetail } from '../../../components/ui/TitleAndDetail';
import { TONES, type Tone } from '../../../theme/colors';

interface Props {
  title: string;
  detail?: string;
  amount: string;
  state: string;
  tone: Tone;
}

export function MoneyRow({ title, detail, amount, state, tone }: Props): ReactNode {
  return (
    <Row gap="md">
      <TitleAndDetail variant="body" title={title} detail={detail} />
      <View style={styles.end}>
        <Text variant="strong">{amount}</Text>
        <Text variant="label" color={TONES[tone].ink}>
          {state}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
