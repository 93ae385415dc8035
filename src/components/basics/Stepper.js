import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {memo, useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {ScalingInput} from '~/common/textScale';
import {colors, fonts, fontSizes, radii, sizes} from '~/common/theme';
import {clamp} from '~/music/limits';
import {Field} from './Field';
import {IconButton} from './IconButton';

// A whole number in `range` ({min, max}), typed or stepped.
export const Stepper = memo(function Stepper({label, unit, value, range, onChange, style}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(null);

  const change = next => {
    setDraft(null);
    if (clamp(next, range) !== value) onChange(clamp(next, range));
  };
  // A number in range counts at once, since a tap elsewhere need not end the typing.
  const type = text => {
    const digits = text.replace(/\D/g, '');
    if (clamp(Number(digits), range) === Number(digits)) change(Number(digits));
    setDraft(digits);
  };
  const finishTyping = () => change(draft ? Number(draft) : value);
  const stepButton = (icon, name, step, limit) => (
    <IconButton
      icon={icon}
      iconSize={12}
      label={t(`basics.${name}`, {label})}
      disabled={value === limit}
      onPress={() => change(value + step)}
    />
  );

  return (
    <Field label={`${label} (${unit})`} style={style}>
      <Frame>
        {stepButton(faMinus, 'decrease', -1, range.min)}
        <Input
          aria-label={label}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={String(range.max).length}
          selectTextOnFocus
          value={draft ?? String(value)}
          onChangeText={type}
          onBlur={finishTyping}
        />
        {stepButton(faPlus, 'increase', 1, range.max)}
      </Frame>
    </Field>
  );
});

const Frame = styled.View`
  flex-direction: row;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
`;

const Input = styled(ScalingInput)`
  flex-grow: 1;
  width: ${sizes.touch}px;
  padding: 0;
  font-family: ${fonts.medium};
  font-size: ${fontSizes.heading}px;
  text-align: center;
  color: ${colors.text};
`;
