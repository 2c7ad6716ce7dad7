import type {Feedback, FeedbackKind} from '../../src/platform';

export interface FakeFeedback extends Feedback {
  playedSounds: FeedbackKind[];
  triggeredHaptics: FeedbackKind[];
}

export function createFakeFeedback(): FakeFeedback {
  const playedSounds: FeedbackKind[] = [];
  const triggeredHaptics: FeedbackKind[] = [];
  return {
    playedSounds,
    triggeredHaptics,
    playSound: kind => playedSounds.push(kind),
    triggerHaptic: kind => triggeredHaptics.push(kind),
  };
}
