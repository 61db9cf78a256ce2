import type {HapticsAdapter} from '../../src/services/interfaces';

export class FakeHaptics implements HapticsAdapter {
  readonly feedbackTypes: string[] = [];

  triggerFeedback(type: string): void {
    this.feedbackTypes.push(type);
  }
}
