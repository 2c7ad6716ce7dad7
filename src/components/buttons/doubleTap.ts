export const DOUBLE_TAP_INTERVAL_MS = 300;
/** Less than half of the smallest touch target, so that a tap on an adjacent control counts. */
const DOUBLE_TAP_RADIUS = 20;

/** The fields of a press event. `timeStamp` is the time of the touch, even if it is handled late. */
export interface Tap {
  timeStamp: number;
  nativeEvent: {pageX: number; pageY: number};
}

// Shared by all controls, because the first tap can replace the control that the second one hits.
let previousTap = {timeStamp: -Infinity, pageX: 0, pageY: 0, controlId: ''};

export function recordTap({timeStamp, nativeEvent: {pageX, pageY}}: Tap, controlId: string): void {
  previousTap = {timeStamp, pageX, pageY, controlId};
}

export function isSecondTap({timeStamp, nativeEvent: {pageX, pageY}}: Tap): boolean {
  return (
    Math.abs(timeStamp - previousTap.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/** True when `tap` completes a double tap that began on a control other than `controlId`. */
export function isSecondTapOfOtherControl(tap: Tap, controlId: string): boolean {
  return controlId !== previousTap.controlId && isSecondTap(tap);
}
