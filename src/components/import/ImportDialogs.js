import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii, sizes, space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Dialog} from '~/components/basics/Dialog';
import {Meter} from '~/components/basics/Meter';
import {Body, Caption, Strong} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';

// Takes what useImport gives. Both stages share one dialog, since iOS cannot present a modal
// while another is closing.
export function ImportDialogs({fileName, progress, parts, choosePart, cancel}) {
  const {t} = useTranslation();
  if (fileName === undefined) return null;
  return (
    <Dialog title={t(parts ? 'melody.choosePart' : 'melody.reading')} onCancel={cancel}>
      <Body numberOfLines={1}>{fileName}</Body>
      {parts ? <Parts parts={parts} onChoose={choosePart} /> : <Progress fraction={progress} />}
    </Dialog>
  );
}

function Progress({fraction}) {
  const {t} = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <Meter
      percent={percent}
      height={8}
      accessible
      role="progressbar"
      aria-label={t('melody.reading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    />
  );
}

function Parts({parts, onChoose}) {
  const {t} = useTranslation();
  const {height} = useScreenSize();
  const renderPart = ({item, index}) => {
    const name = item.name || t('melody.unnamedPart', {number: index + 1});
    const size = t('melody.noteCount', {amount: item.notes.length});
    return (
      <Part label={`${name}, ${size}`} onPress={() => onChoose(index)}>
        <PartName numberOfLines={2}>{name}</PartName>
        <Caption>{size}</Caption>
      </Part>
    );
  };
  return <List data={parts} renderItem={renderPart} style={{maxHeight: height * 0.45}} />;
}

const List = styled.FlatList`
  flex-grow: 0;
`;

const Part = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  min-height: ${sizes.play}px;
  margin-bottom: 6px;
  padding: 4px ${space.phoneGutter}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
`;

const PartName = styled(Strong)`
  flex: 1;
`;
