const MAX_CLICK_DISTANCE = 16;

/**
 * Drops the click that a browser sends at the end of a mouse drag. On a phone, a gesture or a scroll
 * cancels the press instead, so a swiped row is not also tapped.
 */
export function suppressDragClicks(): void {
  let start = { x: 0, y: 0 };
  let isDrag = false;

  function startPress({ x, y }: PointerEvent) {
    start = { x, y };
    isDrag = false;
  }

  function trackPress({ x, y, buttons }: PointerEvent) {
    if (buttons && Math.hypot(x - start.x, y - start.y) > MAX_CLICK_DISTANCE) isDrag = true;
  }

  function filterClick(event: MouseEvent) {
    // `detail` is 0 for a click from the keyboard or from a script.
    if (isDrag && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener("pointerdown", startPress, { capture: true });
  window.addEventListener("pointermove", trackPress, { capture: true });
  window.addEventListener("click", filterClick, { capture: true });
}
