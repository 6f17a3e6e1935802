/**
 * A browser sends the click that ends a long touch to whatever is now under the finger, which would
 * close the menu that the touch opened. On a phone, a touch belongs to the view where it began.
 */
export function suppressRetargetedClicks(): void {
  let touchTarget: EventTarget | null = null;

  window.addEventListener(
    'pointerdown',
    (event) => (touchTarget = event.pointerType === 'touch' ? event.target : null),
    { capture: true },
  );

  window.addEventListener(
    'click',
    (event) => {
      if (touchTarget && !event.composedPath().includes(touchTarget)) event.stopPropagation();
      touchTarget = null;
    },
    { capture: true },
  );
}
