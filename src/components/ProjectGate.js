import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {ActivityIndicator} from 'react-native';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors} from '~/common/theme';
import {Button} from './basics/Button';
import {Notice} from './basics/Notice';
import {Page} from './basics/Page';

// Draws `children(project)` once the project is open, and a page that says why not until then.
export function ProjectGate({project, failed, retry, title, onBack, children}) {
  const {t} = useTranslation();
  if (project) return children(project);
  return (
    <Page title={title} onBack={onBack}>
      {failed ? (
        <Notice
          icon={faTriangleExclamation}
          title={t('library.openFailed')}
          text={t(`library.problems.${failed}`)}>
          {failed === 'unread' ? (
            <Button label={t('basics.retry')} onPress={retry} />
          ) : (
            <Button label={t('library.goBack')} onPress={onBack} />
          )}
        </Notice>
      ) : (
        <Spinner accessible accessibilityLabel={t('basics.loading')} color={colors.primary} />
      )}
    </Page>
  );
}

const Spinner = styled(ActivityIndicator)`
  flex: 1;
`;
