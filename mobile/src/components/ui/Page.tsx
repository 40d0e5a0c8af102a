import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { pageContent } from '../../theme/layout';
import { StatusBarCover } from './StatusBarCover';

interface Props extends ScrollViewProps {
  /** A `Hero`, which scrolls with the content. */
  hero?: ReactNode;
}

/** A scrolling column of cards. */
export function Page({ hero, children, ...scroll }: Props): ReactNode {
  return (
    <>
      {/* The tab index lets a keyboard scroll a page that has no control on it. */}
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...scroll}>
        {hero}
        <View style={pageContent}>{children}</View>
      </ScrollView>
      {hero !== undefined && <StatusBarCover />}
    </>
  );
}
