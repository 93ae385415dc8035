import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {Stack} from 'expo-router';
import {memo, useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Button} from '~/components/basics/Button';
import {IconButton} from '~/components/basics/IconButton';
import {Column, Row, WrappingRow} from '~/components/basics/Layout';
import {Page} from '~/components/basics/Page';
import {Sheet} from '~/components/basics/Sheet';
import {ImportDialogs} from '~/components/import/ImportDialogs';
import {PianoRoll} from '~/components/pianoRoll/PianoRoll';
import {ProjectGate} from '~/components/ProjectGate';
import {Transport} from '~/components/Transport';
import {UndoRedo} from '~/components/UndoRedo';
import {goBack} from '~/hooks/navigation';
import {useMelody} from '~/hooks/useMelody';
import {useMelodyProject} from '~/hooks/useMelodyProject';
import {KeyChoice} from './KeyChoice';
import {MelodyOptions} from './MelodyOptions';

// iOS would take a drag to the right on the roll for a swipe back.
const SCREEN_OPTIONS = {gestureEnabled: false};

export function Melody() {
  const {t} = useTranslation();
  const {edit, ...opened} = useMelodyProject();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ProjectGate {...opened} title={t('melody.title')} onBack={goBack}>
        {tune => <MelodyPage tune={tune} edit={edit} />}
      </ProjectGate>
    </>
  );
}

function MelodyPage({tune, edit}) {
  const {t} = useTranslation();
  const {isWide, textScale} = useScreenSize();
  const {roll, keyChoice, options, actions, importing, playback, harmonize} = useMelody(tune, edit);
  const isEmpty = tune.melody.length === 0;

  const finish = (
    <Grown>
      <Transport playback={playback} disabled={isEmpty && tune.chords.length === 0} />
      <Harmonize
        icon={faWandMagicSparkles}
        label={t('melody.harmonize')}
        disabled={isEmpty}
        onPress={harmonize}
      />
    </Grown>
  );

  return (
    <Page title={tune.name ?? t('melody.title')} onBack={goBack} actions={<Actions {...actions} />}>
      <Body $isWide={isWide}>
        <PianoRoll {...roll} />
        {isWide ? (
          <Side>
            <Controls keyboardShouldPersistTaps="handled">
              <KeyChoice {...keyChoice} />
              <MelodyOptions {...options} />
            </Controls>
            <Row>{finish}</Row>
          </Side>
        ) : (
          <WrappingRow>
            <Grown style={{flexBasis: 320 * textScale}}>
              <WideKeyChoice {...keyChoice} />
              <OptionsSheet {...options} />
            </Grown>
            {finish}
          </WrappingRow>
        )}
      </Body>
      <ImportDialogs {...importing} />
    </Page>
  );
}

const Actions = memo(function Actions({onImport, ...history}) {
  const {t} = useTranslation();
  const {isPhone} = useScreenSize();
  const importProps = {icon: faFileImport, label: t('melody.import'), onPress: onImport};
  return (
    <>
      <UndoRedo {...history} />
      {isPhone ? <IconButton {...importProps} /> : <Button look="soft" {...importProps} />}
    </>
  );
});

const OptionsSheet = memo(function OptionsSheet(options) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('melody.options');
  return (
    <>
      <Button look="soft" icon={faSliders} label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} height={520} onClose={() => setOpen(false)}>
          <MelodyOptions {...options} />
        </Sheet>
      )}
    </>
  );
});

const Body = styled.View`
  flex: 1;
  flex-direction: ${props => (props.$isWide ? 'row' : 'column')};
  gap: ${props => (props.$isWide ? space.gutter : space.gap)}px;
`;

const Side = styled(Column)`
  width: 340px;
`;

const Controls = styled.ScrollView.attrs({contentContainerStyle: {gap: space.phoneGutter}})``;

const Grown = styled(WrappingRow)`
  flex-grow: 1;
  flex-shrink: 1;
`;

const WideKeyChoice = styled(KeyChoice)`
  flex: 1;
`;

const Harmonize = styled(Button)`
  flex-grow: 1;
  flex-shrink: 1;
`;
