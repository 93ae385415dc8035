import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Button} from '~/components/basics/Button';
import {Dialog} from '~/components/basics/Dialog';
import {IconButton} from '~/components/basics/IconButton';
import {Notice} from '~/components/basics/Notice';
import {Page} from '~/components/basics/Page';
import {Body} from '~/components/basics/Text';
import {ImportDialogs} from '~/components/import/ImportDialogs';
import {NameDialog} from '~/components/NameDialog';
import {useImport} from '~/hooks/useImport';
import {useLibrary} from '~/hooks/useLibrary';
import {ProjectList} from './ProjectList';
import {StartButtons, StartCards} from './StartActions';

export function Library() {
  const {t} = useTranslation();
  const {status, rows, renaming, deleting, actions} = useLibrary();
  const importing = useImport();
  const settings = (
    <IconButton icon={faGear} label={t('library.settings')} onPress={actions.openSettings} />
  );

  return (
    <Page title={t('library.title')} actions={settings}>
      {rows && status !== 'loading' && (
        <Content
          rows={rows}
          hasFailed={status === 'failed'}
          actions={actions}
          starts={{...actions, importFile: importing.start}}
        />
      )}
      {renaming && (
        <NameDialog
          name={renaming.name}
          onSave={name => actions.rename(renaming, name)}
          onCancel={actions.cancel}
        />
      )}
      {deleting && (
        <Dialog
          title={t('library.deleteTitle')}
          action={
            <Button
              look="danger"
              label={t('basics.delete')}
              onPress={() => actions.remove(deleting)}
            />
          }
          onCancel={actions.cancel}>
          <Body>{t('library.deleteHint', {name: deleting.name ?? t('library.unnamed')})}</Body>
        </Dialog>
      )}
      <ImportDialogs {...importing} />
    </Page>
  );
}

function Content({rows, hasFailed, actions, starts}) {
  const {t} = useTranslation();
  const {isWide} = useScreenSize();

  if (rows.length === 0 && !hasFailed) {
    return (
      <Centred>
        <Notice icon={faMusic} title={t('library.empty')} text={t('library.emptyHint')}>
          <StartButtons starts={starts} />
        </Notice>
      </Centred>
    );
  }

  // Work can go on after a failed load, so the cards stay, and so does any project made since.
  return (
    <Columns $isWide={isWide}>
      <StartCards starts={starts} />
      <Projects>
        {hasFailed && (
          <Centred>
            <Notice
              icon={faTriangleExclamation}
              title={t('library.loadFailed')}
              text={t('library.loadFailedHint')}>
              <Button label={t('basics.retry')} onPress={actions.retry} />
            </Notice>
          </Centred>
        )}
        {rows.length > 0 && <ProjectList rows={rows} actions={actions} />}
      </Projects>
    </Columns>
  );
}

const Centred = styled.ScrollView.attrs({contentContainerStyle: {flexGrow: 1}})`
  flex: 1;
`;

const Columns = styled.View`
  flex: 1;
  flex-direction: ${props => (props.$isWide ? 'row' : 'column')};
  gap: ${props => (props.$isWide ? space.gutter : space.phoneGutter)}px;
`;

const Projects = styled.View`
  flex: 1;
  max-width: 1000px;
`;
