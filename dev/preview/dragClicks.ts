const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, but a finger's does not. Without this, a swipe also opens its row. */
export function cancelClicksAfterDrag(element: HTMLElement): void {
  let start = { x: 0, y: 0 };

  function recordStart({ clientX, clientY }: PointerEvent): void {
    start = { x: clientX, y: clientY };
  }

  function cancelDragClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  element.addEventListener('pointerdown', recordStart, { capture: true });
  element.addEventListener('click', cancelDragClick, { capture: true });
}
