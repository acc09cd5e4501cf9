const TAP_TOLERANCE = 10;

/** A finger that has moved does not tap. This gives the mouse the same behaviour during a swipe. */
export function suppressClicksAfterDrag() {
  let pressX = 0;
  window.addEventListener('pointerdown', event => (pressX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - pressX) > TAP_TOLERANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
