import styled from 'styled-components/native';
import {ScalingInput} from '~/common/textScale';
import {colors, fonts, fontSizes, radii, sizes, space} from '~/common/theme';
import {useAnnouncement} from '~/common/useAnnouncement';
import {Field} from './Field';
import {ErrorText} from './Text';

export function TextField({label, error, ...rest}) {
  useAnnouncement(error);
  return (
    <Field label={label}>
      <Input aria-label={label} autoCorrect={false} returnKeyType="done" {...rest} />
      {error ? <ErrorText role="alert">{error}</ErrorText> : null}
    </Field>
  );
}

const Input = styled(ScalingInput)`
  min-height: ${sizes.play}px;
  padding: 0 ${space.phoneGutter}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
  font-family: ${fonts.regular};
  font-size: ${fontSizes.heading}px;
  color: ${colors.text};
`;
