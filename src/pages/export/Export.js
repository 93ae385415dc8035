import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {Button} from '~/components/basics/Button';
import {Choice} from '~/components/basics/Choice';
import {RouteSheet, Sheet} from '~/components/basics/Sheet';
import {Caption, ErrorText} from '~/components/basics/Text';
import {TextField} from '~/components/basics/TextField';
import {ProjectGate} from '~/components/ProjectGate';
import {useExport} from '~/hooks/useExport';

// In a browser a modal route neither holds focus nor hears Escape, so the sheet does both.
const Frame = Platform.OS === 'web' ? Sheet : RouteSheet;

const HEIGHTS = {plain: 320, melody: 80, problem: 56};

export function Export() {
  const {t} = useTranslation();
  const {opening, ...sheet} = useExport();
  return (
    <ProjectGate {...opening} title={t('export.title')} onBack={sheet.close}>
      {project => <ExportSheet project={project} sheet={sheet} />}
    </ProjectGate>
  );
}

function ExportSheet({project, sheet}) {
  const {t} = useTranslation();
  const isEmpty = project.chords.length === 0;
  const hasMelody = project.melody.length > 0;
  const hasProblem = isEmpty || sheet.failure !== null;
  return (
    <Frame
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
        <TextField label={t('export.fileName')} value={sheet.name} onChangeText={sheet.setName} />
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
    </Frame>
  );
}

const Group = styled.View`
  gap: 6px;
`;
