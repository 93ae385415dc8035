import {i18n} from '~/common/i18n';
import {showToast} from '~/common/toast';

let hasTold = false;

// One toast for each spell of failure, however many taps and pages it lasts.
export function reportOutputFailure(error) {
  if (hasTold) return;
  hasTold = true;
  console.warn('Audio output failed:', error);
  showToast(i18n.t('audio.failed'), i18n.t('audio.failedDetail'));
}

export function reportOutputWorking() {
  hasTold = false;
}
