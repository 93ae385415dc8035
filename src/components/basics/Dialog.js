import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii, space} from '~/common/theme';
import {Button} from './Button';
import {WrappingRow} from './Layout';
import {ModalLayer, Scrim} from './Overlay';
import {Heading} from './Text';

// A question, shown while it is mounted. `action` is the button beside Cancel.
export function Dialog({title, action, onCancel, children}) {
  const {t} = useTranslation();
  return (
    <ModalLayer label={title} onClose={onCancel}>
      <Scrim>
        <Card>
          <Heading role="heading">{title}</Heading>
          {children}
          <Actions>
            <Button look="plain" label={t('basics.cancel')} onPress={onCancel} />
            {action}
          </Actions>
        </Card>
      </Scrim>
    </ModalLayer>
  );
}

const Card = styled.View`
  gap: ${space.phoneGutter}px;
  width: 90%;
  max-width: 420px;
  margin: auto;
  padding: ${space.gutter}px;
  border-radius: ${radii.panel}px;
  background-color: ${colors.page};
`;

const Actions = styled(WrappingRow)`
  justify-content: flex-end;
`;
