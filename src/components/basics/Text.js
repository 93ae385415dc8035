import styled from 'styled-components/native';
import {ScalingText} from '~/common/textScale';
import {colors, fonts, fontSizes} from '~/common/theme';

const textStyle = (family, size, color) => styled(ScalingText)`
  font-family: ${family};
  font-size: ${size}px;
  color: ${color};
`;

export const Title = textStyle(fonts.medium, fontSizes.title, colors.text);
export const Heading = textStyle(fonts.medium, fontSizes.heading, colors.text);
export const Strong = textStyle(fonts.medium, fontSizes.body, colors.text);
export const Body = textStyle(fonts.regular, fontSizes.body, colors.text);
export const Caption = textStyle(fonts.regular, fontSizes.caption, colors.textMuted);
export const ErrorText = textStyle(fonts.regular, fontSizes.body, colors.danger);

// For anything that can hold ♭, ♯ or Δ.
export const Symbols = textStyle(fonts.symbols, fontSizes.body, colors.ink);
