import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useState, type RefObject } from "react";
import { LayoutAnimation } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** One row, with its section heading. A larger change is a page or a search, and is not animated. */
const MAX_ANIMATED_ITEM_COUNT = 2;
const ROW_ANIMATION = LayoutAnimation.create(220, "easeInEaseOut", "opacity");

/**
 * Returns the items for `listRef` to show. An added or removed row takes a second render,
 * since FlashList must be told of an animation before the render that causes it.
 */
export function useAnimatedItems<Item>(
  items: readonly Item[],
  listRef: RefObject<FlashListRef<Item> | null>,
): readonly Item[] {
  const isMotionReduced = useReducedMotion();
  const [shownItems, setShownItems] = useState(items);
  const changedItemCount = Math.abs(items.length - shownItems.length);
  const isAnimated =
    !isMotionReduced &&
    shownItems.length > 0 &&
    changedItemCount > 0 &&
    changedItemCount <= MAX_ANIMATED_ITEM_COUNT;
  if (!isAnimated && items !== shownItems) setShownItems(items);

  useLayoutEffect(() => {
    if (!isAnimated || !listRef.current) return;
    listRef.current.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(ROW_ANIMATION);
    setShownItems(items);
  }, [isAnimated, items, listRef]);

  return shownItems;
}
