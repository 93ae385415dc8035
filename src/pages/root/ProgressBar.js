import {StyleSheet} from 'react-native';
import {useTranslation} from '~/common/i18n';
import {useIsBusy} from '~/common/progress';
import {colors} from '~/common/theme';
import {SlidingView} from '~/components/basics/SlidingView';

// It grows by a transition, which runs on while the work holds everything else up.
export function ProgressBar({top}) {
  const {t} = useTranslation();
  const isBusy = useIsBusy();
  const announced = isBusy && {role: 'progressbar', 'aria-label': t('basics.loading')};
  return <SlidingView {...announced} style={[styles.bar, {top}, isBusy && styles.growing]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    height: 4,
    opacity: 0,
    backgroundColor: colors.primary,
    transformOrigin: 'left',
    transform: [{scaleX: 0.04}],
    // On a device, a transition starts from this style only if this style has one too.
    transitionProperty: 'transform',
    transitionDuration: '1ms',
    pointerEvents: 'none',
  },
  growing: {
    opacity: 1,
    transform: [{scaleX: 0.9}],
    transitionDuration: '1500ms',
    transitionTimingFunction: 'ease-out',
  },
});
