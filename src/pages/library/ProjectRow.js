import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {memo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, fontSizes, radii, sizes, space} from '~/common/theme';
import {Icon} from '~/components/basics/Icon';
import {Row} from '~/components/basics/Layout';
import {OverflowMenu} from '~/components/basics/OverflowMenu';
import {Caption, Heading, Symbols} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';
import {tonicLabel} from '~/music/theory/key';

// Rows share one height, so that the list can jump anywhere without measuring them.
export const rowHeight = textScale => Math.ceil(32 + 44 * textScale);

function summary(t, row, tonic) {
  const key = t('music.key', {tonic, mode: t(`music.modes.${row.mode}`)});
  const amount = row.chordCount;
  return `${key} · ${t(`library.chords_${amount === 1 ? 'one' : 'other'}`, {amount})}`;
}

function menuItems(t, row, {askToRename, duplicate, askToDelete}) {
  const item = (name, icon, act) => ({label: t(`basics.${name}`), icon, onSelect: () => act(row)});
  const remove = {...item('delete', faTrash, askToDelete), danger: true};
  if (row.problem) return [remove];
  return [item('rename', faPen, askToRename), item('duplicate', faClone, duplicate), remove];
}

export const ProjectRow = memo(function ProjectRow({row, date, height, isPhone, actions}) {
  const {t} = useTranslation();
  const name = row.name ?? t('library.unnamed');
  const tonic = row.problem ? null : tonicLabel(row);
  const detail = row.problem ? t(`library.unreadable.${row.problem}`) : summary(t, row, tonic);

  return (
    <Frame testID="project-row" style={{height: height - space.tight}}>
      <Opener
        label={[name, detail, date].filter(Boolean).join(', ')}
        onPress={() => actions.open(row)}>
        <Circle>
          {row.problem ? (
            <Icon icon={faTriangleExclamation} color={colors.danger} />
          ) : (
            <Tonic maxFontSizeMultiplier={1.3}>{tonic}</Tonic>
          )}
        </Circle>
        <Lines>
          <Row>
            <Name numberOfLines={1}>{name}</Name>
            {isPhone && <Caption>{date}</Caption>}
          </Row>
          <Detail numberOfLines={1}>{detail}</Detail>
        </Lines>
        {!isPhone && <Caption>{date}</Caption>}
      </Opener>
      <OverflowMenu
        label={t('library.actionsFor', {name})}
        getItems={() => menuItems(t, row, actions)}
      />
    </Frame>
  );
});

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  margin-bottom: ${space.tight}px;
  padding-right: 4px;
  border-radius: ${radii.control}px;
  background-color: ${colors.card};
`;

const Opener = styled(Touchable)`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  padding: 0 4px 0 ${space.gap}px;
  border-radius: ${radii.control}px;
`;

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${sizes.touch}px;
  height: ${sizes.touch}px;
  border-radius: ${sizes.touch}px;
  background-color: ${colors.primarySoft};
`;

const Tonic = styled(Symbols)`
  font-size: ${fontSizes.heading}px;
  color: ${colors.primaryDeep};
`;

const Lines = styled.View`
  flex: 1;
  gap: 2px;
`;

const Name = styled(Heading)`
  flex: 1;
`;

const Detail = styled(Symbols)`
  font-size: ${fontSizes.caption}px;
  color: ${colors.textMuted};
`;
