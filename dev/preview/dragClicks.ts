const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, but a finger's does not. Without this, a swipe also opens its row. */
export function cancelClicksAfterDrag(element: HTMLElement): void {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint({ clientX, clientY }: PointerEvent): void {
    startPoint = { x: clientX, y: clientY };
  }

  function cancelDragClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.clientX - startPoint.x, event.clientY - startPoint.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  element.addEventListener('pointerdown', recordStartPoint, { capture: true });
  element.addEventListener('click', cancelDragClick, { capture: true });
}
