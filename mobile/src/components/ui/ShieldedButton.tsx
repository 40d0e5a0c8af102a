import type { Key, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { SecondTapShield } from './SecondTapShield';

interface Props extends ButtonProps {
  /** Each change of this shields the button again. */
  shieldKey?: Key;
}

/** For a step that cannot be undone, whose button may appear under a finger that taps twice. */
export function ShieldedButton({ shieldKey, ...button }: Props): ReactNode {
  return (
    <View>
      <Button {...button} />
      <SecondTapShield key={shieldKey} />
    </View>
  );
}
