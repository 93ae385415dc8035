import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {useIsBusy} from '~/common/progress';
import {colors} from '~/common/theme';

export function ProgressBar({top}) {
  const {t} = useTranslation();
  return useIsBusy() && <Bar role="progressbar" aria-label={t('basics.loading')} style={{top}} />;
}

const Bar = styled.View`
  position: absolute;
  left: 0;
  width: 60%;
  height: 4px;
  border-radius: 2px;
  background-color: ${colors.primary};
`;
