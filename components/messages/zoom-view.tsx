import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent, and zooms by pinch or double tap. A `ScrollView` zooms only on iOS. */
export function ZoomView({ children }: { children: ReactNode }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  /** Stops where an edge of the content would enter the view. */
  function setOffset(x: number, y: number) {
    "worklet";
    const maxX = (size.width * (scale.get() - 1)) / 2;
    const maxY = (size.height * (scale.get() - 1)) / 2;
    offset.set({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const previousScale = scale.get();
      scale.set(clamp(previousScale * scaleChange, 1, MAX_SCALE));
      // The point between the fingers stays where it is.
      const ratio = scale.get() / previousScale;
      const [anchorX, anchorY] = [focalX - size.width / 2, focalY - size.height / 2];
      const { x, y } = offset.get();
      setOffset(anchorX + (x - anchorX) * ratio, anchorY + (y - anchorY) * ratio);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(newScale));
      // The tapped point stays where it is. At a scale of 1 the offset is 0.
      const factor = 1 - newScale;
      offset.set(
        withTiming({ x: (x - size.width / 2) * factor, y: (y - size.height / 2) * factor }),
      );
      scheduleOnRN(setIsZoomed, newScale > 1);
    });
  // While not zoomed, a drag belongs to the navigator's swipe back.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setOffset(offset.get().x + changeX, offset.get().y + changeY),
    );

  const style = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
