import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
}

/** At zero it is only its "+". */
export function Stepper({ name, value, min = 0, max, onChange }: Props): ReactNode {
  const { t } = useWording();

  function step(by: number): void {
    // Some phones have nothing to vibrate with.
    selectionAsync().catch(() => undefined);
    onChange(value + by);
  }

  return (
    <Row gap="xs">
      {value > 0 && (
        <>
          <IconButton
            icon="remove"
            background="tint"
            label={t('common.fewer', { name })}
            disabled={value <= min}
            onPress={() => step(-1)}
          />
          <Text
            variant="strong"
            centered
            role="status"
            aria-label={`${name}: ${value}`}
            aria-live="polite"
            style={styles.count}
          >
            {value}
          </Text>
        </>
      )}
      <IconButton
        icon="add"
        color="onFill"
        background="fill"
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: space.xxl } });
