import type { Category } from '@jabita/core/api/catalog';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChipInView } from '../../hooks/use-chip-in-view';
import { useIsWide } from '../../hooks/use-is-wide';
import { useWording } from '../../i18n/wording';
import { space } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipStrip';
import { Row } from '../ui/Row';
import { Thumbnail } from '../ui/Thumbnail';

interface Props {
  categories: Category[];
  /** Makes the chips a filter that starts with "Todo", which is chosen when `chosenId` is none. */
  isFilter?: boolean;
  chosenId?: string;
  onChoose(categoryId: string | undefined): void;
}

export const CategoryChips = memo(function CategoryChips({
  categories,
  isFilter,
  chosenId,
  onChoose,
}: Props): ReactNode {
  const { t, nameOf } = useWording();
  const isWide = useIsWide();
  const [strip, noteStart] = useChipInView(chosenId);

  const group = {
    role: isFilter ? 'radiogroup' : 'group',
    'aria-label': t('shop.categories'),
  } as const;
  const chips = (
    <>
      {isFilter && (
        <Chip
          label={t('shop.everything')}
          selected={!chosenId}
          onPress={() => onChoose(undefined)}
        />
      )}
      {categories.map(({ id, imageUrl, ...names }) => (
        <Chip
          key={id}
          label={nameOf(names)}
          leading={imageUrl && <Thumbnail url={imageUrl} size="sm" style={styles.picture} />}
          onPress={() => onChoose(id)}
          {...(isFilter && {
            selected: id === chosenId,
            onLayout: ({ nativeEvent }) => noteStart(id, nativeEvent.layout.x),
          })}
        />
      ))}
    </>
  );

  // A mouse has no good way to scroll sideways.
  return isWide ? (
    <Row wrap {...group}>
      {chips}
    </Row>
  ) : (
    <ChipStrip ref={strip} {...group}>
      {chips}
    </ChipStrip>
  );
});

const styles = StyleSheet.create({
  picture: { marginLeft: -space.xs, borderRadius: space.xs, backgroundColor: 'transparent' },
});
