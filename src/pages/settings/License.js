import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii, sizes, space} from '~/common/theme';
import {Icon} from '~/components/basics/Icon';
import {Fill} from '~/components/basics/Layout';
import {Body, Caption, Strong} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';

// A row that unfolds into the licence's text, which is in English whatever the app's language.
export function License({name, use, license, text}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const summary = `${t(`settings.uses.${use}`)} · ${license}`;
  return (
    <Card>
      <Header label={`${name}, ${summary}`} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Fill>
          <Strong>{name}</Strong>
          <Caption>{summary}</Caption>
        </Fill>
        <Icon icon={isOpen ? faChevronUp : faChevronDown} size={12} />
      </Header>
      {isOpen && <Terms lang="en">{text}</Terms>}
    </Card>
  );
}

const Card = styled.View`
  border-radius: ${radii.control}px;
  background-color: ${colors.card};
`;

const Header = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  min-height: ${sizes.touch}px;
  padding: ${space.gap}px ${space.phoneGutter}px;
`;

const Terms = styled(Body)`
  padding: 0 ${space.phoneGutter}px ${space.phoneGutter}px;
`;
