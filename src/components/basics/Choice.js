import {memo} from 'react';
import styled from 'styled-components/native';
import {colors, fonts, radii, sizes} from '~/common/theme';
import {Field} from './Field';
import {Strong} from './Text';
import {Touchable} from './Touchable';

// One of several. An option is {value, text, label?}; `label` is what a screen reader says.
// `columns` lays the options out in even columns; `symbols` uses the font that has ♭ and ♯.
export function Choice({label, hideLabel, options, value, onChange, columns, symbols, style}) {
  return (
    <Field label={hideLabel ? null : label} style={style}>
      <Options role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Option
            key={option.value}
            {...option}
            isChosen={option.value === value}
            columns={columns}
            symbols={symbols}
            onChange={onChange}
          />
        ))}
      </Options>
    </Field>
  );
}

const Option = memo(function Option({value, text, label, isChosen, columns, symbols, onChange}) {
  return (
    <Chip
      role="radio"
      label={label ?? text}
      aria-checked={isChosen}
      onPress={() => onChange(value)}
      $isChosen={isChosen}
      $columns={columns}>
      <ChipText $isChosen={isChosen} $symbols={symbols}>
        {text}
      </ChipText>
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
  background-color: ${props => (props.$isChosen ? colors.primaryStrong : colors.field)};
`;

const ChipText = styled(Strong)`
  font-family: ${props => (props.$symbols ? fonts.symbols : fonts.medium)};
  text-align: center;
  color: ${props => (props.$isChosen ? colors.onPrimary : colors.text)};
`;
