/** `alert` announces an event that the user did not cause, such as a new delivery. */
export type FeedbackKind = 'success' | 'error' | 'alert';

export interface Feedback {
  playSound(kind: FeedbackKind): void;
  triggerHaptic(kind: FeedbackKind): void;
}
