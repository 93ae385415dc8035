import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '~/common/i18n';
import {sizes, space} from '~/common/theme';
import {useIsUnpainted} from '~/common/useAfterPaint';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {Held} from '~/components/basics/Held';
import {Slots} from '~/components/basics/Slots';
import {Caption} from '~/components/basics/Text';
import {ChordLane, useLaneHeight} from '~/components/lane/ChordLane';
import {ProjectGate} from '~/components/ProjectGate';
import {Staff} from '~/components/staff/Staff';
import {goBack} from '~/hooks/navigation';
import {useEditor} from '~/hooks/useEditor';
import {useProject} from '~/hooks/useProject';
import {chordMenu} from './chordMenu';
import {EditorBar} from './EditorBar';
import {EditorFrame, SHORTEST_STAFF} from './EditorFrame';
import {EditorSheets} from './EditorSheets';
import {HeaderActions} from './HeaderActions';

const SOUND_CONTROLS_FROM = 800;
// On a phone held sideways, a sheet needs the room more than the lane does.
const SHORTEST_SHEET = 300;
const BAR_HEIGHT = 92;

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
  const {soundingIndex} = editor.playback;
  const marks = {selectedIndex: sheet?.index, soundingIndex, spotlight};

  const menuItemsOf = useLatestCallback(id => chordMenu(t, actions, id, chords));

  const {width, height, textScale} = useScreenSize();
  const {top} = useSafeAreaInsets();
  const hasSoundControls = width >= SOUND_CONTROLS_FROM * textScale;
  const laneBottom = top + sizes.header + useLaneHeight(project) + space.gap;
  const isCramped = height - laneBottom - BAR_HEIGHT * textScale < SHORTEST_STAFF;
  const clearTop = Math.min(laneBottom, height - SHORTEST_SHEET);

  // A tap's first frame has only the edited staff or the new sheet. The rest follows in the next.
  const isEngraving = useIsUnpainted(timeline);
  const isOpening = useIsUnpainted(sheet) && sheet !== null;
  const later = part => <Held isHeld={isEngraving || isOpening}>{part}</Held>;

  return (
    <Slots
      header={later(
        <HeaderActions
          {...{actions, canUndo, canRedo}}
          isEmpty={chords.length === 0}
          hasMelody={project.kind === 'harmonization'}
        />,
      )}
      lane={later(
        <ChordLane
          {...{project, timeline, symbolStyle, menuItemsOf, ...marks}}
          onPress={actions.openChord}
          onMove={actions.move}
          onAdd={actions.addChord}
        />,
      )}
      legend={chords.some(chord => chord.warning) && <Caption>{t('editor.warningLegend')}</Caption>}
      staff={
        <Held isHeld={isOpening}>
          <Staff {...{timeline, symbolStyle, ...marks}} />
        </Held>
      }
      bar={later(<EditorBar {...{project, editor, hasSoundControls}} />)}>
      <EditorFrame title={project.name} isCramped={isCramped} />
      {sheet && later(<EditorSheets {...{project, editor, clearTop, hasSoundControls}} />)}
    </Slots>
  );
}
