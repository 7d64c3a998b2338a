import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** Returns a ref for a list that returns to its first row whenever `value` changes. */
export function useScrollToTopOnChange<Item>(value: unknown) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [value]);
  return listRef;
}
