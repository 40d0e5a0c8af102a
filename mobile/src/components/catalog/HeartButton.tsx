import type { Product } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useShell } from '../../hooks/use-shell';
import { useToast } from '../../hooks/use-toast';
import { useWording } from '../../i18n/wording';
import { selectIsFavorite } from '../../store/cart';
import { favoriteSet } from '../../store/edits';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { IconButton } from '../ui/IconButton';

interface Props {
  product: Product;
  style?: StyleProp<ViewStyle>;
}

export const HeartButton = memo(function HeartButton({ product, style }: Props): ReactNode {
  const { t, nameOf } = useWording();
  const { account } = useShell();
  const { say } = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, product.id));

  function toggle(): void {
    dispatch(favoriteSet({ product, isFavorite: !isFavorite }));
  }

  function askToSignIn(): void {
    say(t('shop.signInToSave'));
    navigation.navigate('Welcome');
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : 'textMuted'}
      label={t(isFavorite ? 'shop.unfavorite' : 'shop.favorite', { name: nameOf(product) })}
      onPress={account.isSignedIn ? toggle : askToSignIn}
      style={style}
    />
  );
});
