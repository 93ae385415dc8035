import {Fragment} from 'react';
import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {useAnnouncement} from '~/common/useAnnouncement';
import {Button} from '~/components/basics/Button';
import {Choice} from '~/components/basics/Choice';
import {Sheet} from '~/components/basics/Sheet';
import {SheetHost} from '~/components/basics/SheetHost';
import {Caption, ErrorText} from '~/components/basics/Text';
import {TextField} from '~/components/basics/TextField';
import {ProjectGate} from '~/components/ProjectGate';
import {useExport} from '~/hooks/useExport';

// On iOS a modal route lies above the root's host.
const Host = Platform.OS === 'ios' ? SheetHost : Fragment;

const HEIGHTS = {plain: 320, melody: 80, problem: 56};

export function Export() {
  const {t} = useTranslation();
  const {opening, ...sheet} = useExport();
  return (
    <ProjectGate {...opening} title={t('export.title')} onBack={sheet.close}>
      {project => (
        <Host>
          <ExportSheet project={project} sheet={sheet} />
        </Host>
      )}
    </ProjectGate>
  );
}

function ExportSheet({project, sheet}) {
  const {t} = useTranslation();
  const isEmpty = project.chords.length === 0;
  const hasMelody = project.melody.length > 0;
  const hasProblem = isEmpty || sheet.failure !== null;
  useAnnouncement(sheet.failure && t('export.failed'));
  return (
    <Sheet
      title={t('export.title')}
      height={HEIGHTS.plain + (hasMelody ? HEIGHTS.melody : 0) + (hasProblem ? HEIGHTS.problem : 0)}
      maxWidth={520}
      onClose={sheet.close}
      action={
        <Button
          testID="export-confirm"
          label={t('export.confirm')}
          disabled={isEmpty || sheet.isSharing}
          onPress={sheet.confirm}
        />
      }>
      {isEmpty && <ErrorText role="alert">{t('export.empty')}</ErrorText>}
      {sheet.failure && (
        <Group role="alert">
          <ErrorText>{t('export.failed')}</ErrorText>
          <Caption>{sheet.failure.message}</Caption>
        </Group>
      )}
      <Group>
        <TextField
          label={t('export.fileName')}
          defaultValue={project.name}
          onChangeText={sheet.setName}
        />
        <Caption>{t('export.result', {name: sheet.fileName})}</Caption>
      </Group>
      <Group>
        <Choice
          label={t('export.format')}
          options={sheet.formats.map(value => ({value, text: t(`export.formats.${value}`)}))}
          columns={2}
          value={sheet.format}
          onChange={sheet.setFormat}
        />
        <Caption>{t(`export.uses.${sheet.format}`)}</Caption>
      </Group>
      {hasMelody && (
        <Choice
          label={t('export.includeMelody')}
          options={[
            {value: true, text: t('export.yes')},
            {value: false, text: t('export.no')},
          ]}
          columns={2}
          value={sheet.includeMelody}
          onChange={sheet.setIncludeMelody}
        />
      )}
    </Sheet>
  );
}

const Group = styled.View`
  gap: 6px;
`;
