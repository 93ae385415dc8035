import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {memo, useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {keyName} from '~/common/keyName';
import {colors, fontSizes, radii, sizes, space} from '~/common/theme';
import {Button} from '~/components/basics/Button';
import {Icon} from '~/components/basics/Icon';
import {Column, Fill} from '~/components/basics/Layout';
import {Sheet} from '~/components/basics/Sheet';
import {Caption, Symbols} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';
import {KeyPicker} from '~/components/harmony/KeyPicker';

// The key and where it came from, with a sheet to override it.
export const KeyChoice = memo(function KeyChoice(props) {
  const {musicKey, suggestedName, keyChosen, chooseKey, followSuggestion, style} = props;
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const source = keyChosen ? 'keyChosen' : suggestedName ? 'keySuggested' : 'keyAwaitsNotes';
  const name = keyName(t, musicKey);
  return (
    <>
      <Frame label={t('melody.keyButton', {key: name})} onPress={() => setOpen(true)} style={style}>
        <Fill>
          <Caption>{t(`melody.${source}`)}</Caption>
          <Name>{name}</Name>
        </Fill>
        <Icon icon={faChevronDown} size={12} />
      </Frame>
      {isOpen && (
        <Sheet title={t('melody.key')} height={480} onClose={() => setOpen(false)}>
          <KeyPicker value={musicKey} onChange={chooseKey} />
          <Column>
            {suggestedName && <Symbols>{t('melody.suggestion', {key: suggestedName})}</Symbols>}
            <Caption>{t('melody.keyKeepsNotes')}</Caption>
            <Button
              look="soft"
              label={t('melody.useSuggestion')}
              disabled={!keyChosen}
              onPress={followSuggestion}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
});

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.tight}px;
  min-height: ${sizes.play}px;
  padding: 6px ${space.phoneGutter}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
`;

const Name = styled(Symbols)`
  font-size: ${fontSizes.heading}px;
`;
