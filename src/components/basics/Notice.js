import styled from 'styled-components/native';
import {colors, space} from '~/common/theme';
import {Icon} from './Icon';
import {WrappingRow} from './Layout';
import {Body, Title} from './Text';

// An empty or failed state. Its children are the buttons that say what to do next.
export function Notice({icon, title, text, children}) {
  return (
    <Frame>
      <Badge>
        <Icon icon={icon} size={28} color={colors.primary} />
      </Badge>
      <Headline>{title}</Headline>
      {text ? <Explanation>{text}</Explanation> : null}
      <Actions>{children}</Actions>
    </Frame>
  );
}

const Frame = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${space.gap}px;
  padding: ${space.gutter}px 0;
`;

const Badge = styled.View`
  padding: ${space.gutter}px;
  border-radius: 100px;
  background-color: ${colors.primarySoft};
`;

const Headline = styled(Title)`
  text-align: center;
`;

const Explanation = styled(Body)`
  max-width: 380px;
  text-align: center;
`;

const Actions = styled(WrappingRow)`
  justify-content: center;
  margin-top: ${space.gap}px;
`;
