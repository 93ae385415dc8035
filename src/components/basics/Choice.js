import {memo} from 'react';
import styled from 'styled-components/native';
import {colors, fonts, radii, sizes} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Field} from './Field';
import {Caption, Strong} from './Text';
import {Touchable} from './Touchable';

const LARGEST_IN_COLUMNS = 1.25;

const LOOKS = {
  plain: {
    chosen: {ground: colors.primaryStrong, ink: colors.onPrimary},
    other: {ground: colors.field, ink: colors.text},
  },
  quiet: {
    chosen: {ground: 'transparent', ink: colors.primaryDeep},
    other: {ground: 'transparent', ink: colors.text},
  },
};

// One of several. An option is {value, text, note?, label?}; `label` is what a screen reader says.
// `columns` lays the options out in even columns; `symbols` uses the font that has ♭ and ♯.
// `quiet` is for a choice that only qualifies the one beside it.
export function Choice({label, hideLabel, options, value, onChange, columns, style, ...look}) {
  // Large words need the width that they ask for.
  const isEven = useScreenSize().textScale <= LARGEST_IN_COLUMNS || look.symbols;
  return (
    <Field label={hideLabel ? null : label} style={style}>
      <Options role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Option
            key={option.value}
            {...option}
            isChosen={option.value === value}
            {...look}
            columns={isEven ? columns : undefined}
            onChange={onChange}
          />
        ))}
      </Options>
    </Field>
  );
}

const Option = memo(function Option(props) {
  const {value, text, note, label, isChosen, columns, symbols, quiet, onChange} = props;
  const {ground, ink} = LOOKS[quiet ? 'quiet' : 'plain'][isChosen ? 'chosen' : 'other'];
  return (
    <Chip
      role="radio"
      label={label ?? text}
      aria-checked={isChosen}
      onPress={() => onChange(value)}
      $ground={ground}
      $isOutlined={quiet && isChosen}
      $columns={columns}>
      <ChipText $ink={ink} $symbols={symbols}>
        {text}
      </ChipText>
      {note && <Note $ink={ink}>{note}</Note>}
    </Chip>
  );
});

const Options = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 6px;
`;

// A basis just too wide for one more chip gives even columns, whatever the gaps add up to.
const Chip = styled(Touchable)`
  flex-grow: 1;
  flex-basis: ${props => (props.$columns ? `${100 / (props.$columns + 1)}%` : 'auto')};
  align-items: center;
  justify-content: center;
  min-width: ${sizes.touch}px;
  min-height: ${sizes.touch}px;
  padding: 0 ${props => (props.$columns ? 2 : 10)}px;
  border-radius: ${radii.control}px;
  background-color: ${props => props.$ground};
  ${props => props.$isOutlined && `border: 2px solid ${colors.primary};`}
`;

const ChipText = styled(Strong)`
  font-family: ${props => (props.$symbols ? fonts.symbols : fonts.medium)};
  text-align: center;
  color: ${props => props.$ink};
`;

const Note = styled(Caption)`
  color: ${props => props.$ink};
`;
