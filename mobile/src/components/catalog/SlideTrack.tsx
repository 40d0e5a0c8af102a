import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

export interface SlideTrackProps<Item> {
  items: Item[];
  /** Only the slide that is `inFront` may act on a press: the end of a mouse drag counts as one. */
  renderSlide(item: Item, place: { index: number; inFront: boolean }): ReactNode;
  width: number;
  height: number;
  current: number;
  onSettle(index: number): void;
  ref: Ref<CarouselRef>;
}

function leaveVerticalDragsToThePage(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-space.md, space.md]).failOffsetY([-space.lg, space.lg]);
  pan.config.touchAction = 'pan-y';
}

/** Its libraries are half of the app's code, so only `Slides` imports it, and lazily. */
export function SlideTrack<Item>({
  items,
  renderSlide,
  width,
  height,
  current,
  onSettle,
  ref,
}: SlideTrackProps<Item>): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  return (
    <GestureHandlerRootView>
      <Carousel
        ref={ref}
        data={items}
        loop
        renderWindowSize={3}
        style={{ width, height }}
        onConfigurePanGesture={leaveVerticalDragsToThePage}
        onScrollStart={() => setIsMoving(true)}
        onSnapToItem={(index) => {
          setIsMoving(false);
          onSettle(index);
        }}
        renderItem={({ item, index }) => (
          <View style={layout.fill}>
            {renderSlide(item, { index, inFront: index === current && !isMoving })}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}
