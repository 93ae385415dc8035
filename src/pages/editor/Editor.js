import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {sizes, space} from '~/common/theme';
import {useStableActions} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {KeyboardRoom} from '~/components/basics/KeyboardRoom';
import {Column, Panel} from '~/components/basics/Layout';
import {Page} from '~/components/basics/Page';
import {Caption} from '~/components/basics/Text';
import {ChordLane, useLaneHeight} from '~/components/lane/ChordLane';
import {ProjectGate} from '~/components/ProjectGate';
import {Staff} from '~/components/staff/Staff';
import {goBack} from '~/hooks/navigation';
import {useEditor} from '~/hooks/useEditor';
import {useProject} from '~/hooks/useProject';
import {chordMenu} from './chordMenu';
import {EditorBar} from './EditorBar';
import {EditorSheets} from './EditorSheets';
import {HeaderActions} from './HeaderActions';

const SOUND_CONTROLS_FROM = 800;
// On a phone held sideways, a sheet needs the room more than the lane does.
const SHORTEST_SHEET = 300;
// With less room than this for the staff, it scrolls together with the lane.
const SHORTEST_STAFF = 270;
const BAR_HEIGHT = 92;
const SCROLLING = {gap: space.gap};

export function Editor() {
  const {t} = useTranslation();
  return (
    <ProjectGate {...useProject()} title={t('editor.title')} onBack={goBack}>
      {project => <ProjectEditor key={project.id} project={project} />}
    </ProjectGate>
  );
}

function ProjectEditor({project}) {
  const {t} = useTranslation();
  const editor = useEditor(project);
  const {timeline, symbolStyle, sheet, spotlight, actions, canUndo, canRedo} = editor;
  const {chords} = project;
  const marks = {selectedIndex: sheet?.index, soundingIndex: editor.playback.soundingIndex};

  const indexOf = id => chords.findIndex(chord => chord.id === id);
  const tileActions = useStableActions({
    onPress: id => actions.openChord(indexOf(id)),
    menuItemsOf: id => chordMenu(t, actions, indexOf(id), chords.length),
  });

  const {width, height, textScale} = useScreenSize();
  const {top} = useSafeAreaInsets();
  const hasSoundControls = width >= SOUND_CONTROLS_FROM * textScale;
  const laneBottom = top + sizes.header + useLaneHeight(project) + space.gap;
  const isCramped = height - laneBottom - BAR_HEIGHT * textScale < SHORTEST_STAFF;
  const clearTop = Math.min(laneBottom, height - SHORTEST_SHEET);

  return (
    <Page
      title={project.name}
      onBack={goBack}
      actions={
        <HeaderActions
          {...{actions, canUndo, canRedo}}
          isEmpty={chords.length === 0}
          hasMelody={project.kind === 'harmonization'}
        />
      }>
      <Parts>
        <Music {...(isCramped && {as: ScrollView, contentContainerStyle: SCROLLING})}>
          <ChordLane
            {...{project, timeline, symbolStyle, spotlight, ...marks, ...tileActions}}
            onMove={actions.move}
            onAdd={actions.addChord}
          />
          {chords.some(chord => chord.warning) && <Caption>{t('editor.warningLegend')}</Caption>}
          <StaffPanel $isCramped={isCramped}>
            <Staff {...{timeline, symbolStyle, ...marks}} />
          </StaffPanel>
        </Music>
        <EditorBar {...{project, editor, hasSoundControls}} />
      </Parts>
      {sheet && <EditorSheets {...{project, editor, clearTop, hasSoundControls}} />}
    </Page>
  );
}

const Parts = styled(KeyboardRoom)`
  gap: ${space.gap}px;
`;

const Music = styled(Column)`
  flex: 1;
`;

const StaffPanel = styled(Panel)`
  ${props => (props.$isCramped ? `height: ${SHORTEST_STAFF}px;` : 'flex: 1;')}
  padding: ${space.tight}px;
`;
