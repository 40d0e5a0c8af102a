import { startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { selectIsOnline } from '../../store/connection';
import { useAppSelector } from '../../store/store';
import { SlideControls } from './SlideControls';
import type * as TrackModule from './SlideTrack';

type Props<Item> = Pick<TrackModule.SlideTrackProps<Item>, 'items' | 'renderSlide' | 'height'>;

/** A download that failed is tried again when the connection returns. */
function useTrackModule(isNeeded: boolean): typeof TrackModule | undefined {
  const [loaded, setLoaded] = useState<typeof TrackModule>();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (!isNeeded || loaded) return;
    import('./SlideTrack').then(
      (arrived) => startTransition(() => setLoaded(arrived)),
      () => undefined,
    );
  }, [isNeeded, isOnline, loaded]);
  return loaded;
}

/** A carousel that is only its first slide until its code arrives. Another count needs another `key`. */
export function Slides<Item>({ items, renderSlide, height }: Props<Item>): ReactNode {
  const hasSeveral = items.length > 1;
  const track = useTrackModule(hasSeveral);
  const carousel = useRef<CarouselRef>(null);
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const [first] = items;
  if (first === undefined) return null;

  // A screen that is hidden measures nothing.
  const noteWidth = (measured: number): void => setWidth((known) => measured || known);
  const isReady = track !== undefined && width > 0;

  return (
    <View>
      <View style={{ height }} onLayout={({ nativeEvent }) => noteWidth(nativeEvent.layout.width)}>
        {isReady ? (
          <track.SlideTrack
            ref={carousel}
            items={items}
            renderSlide={renderSlide}
            width={width}
            height={height}
            current={current}
            onSettle={setCurrent}
          />
        ) : (
          renderSlide(first, { index: 0, inFront: true })
        )}
      </View>
      {hasSeveral && (
        <SlideControls
          count={items.length}
          current={current}
          disabled={!isReady}
          onPrevious={() => carousel.current?.prev()}
          onNext={() => carousel.current?.next()}
        />
      )}
    </View>
  );
}
