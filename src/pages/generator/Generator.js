import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {useIsFocused} from 'expo-router';
import {memo, useRef, useState} from 'react';
import {Platform, ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Button} from '~/components/basics/Button';
import {KeyboardRoom} from '~/components/basics/KeyboardRoom';
import {Fill, Panel, WrappingRow} from '~/components/basics/Layout';
import {Notice} from '~/components/basics/Notice';
import {Page} from '~/components/basics/Page';
import {goBack} from '~/hooks/navigation';
import {useGenerator} from '~/hooks/useGenerator';
import {Candidate} from './Candidate';
import {Inputs} from './Inputs';

const INPUTS_WIDTH = 408;
const TWO_COLUMNS_FROM = 740;
const SHORTEST_RESULT = 620;

export function Generator() {
  const {t} = useTranslation();
  const generator = useGenerator();
  const {isWide, width, textScale} = useScreenSize();
  const scroll = useRef(null);
  const resultTop = useRef(0);

  const generate = () => {
    generator.generate();
    // Where the result lies below the inputs, it is brought into sight.
    scroll.current?.scrollTo({y: resultTop.current});
  };
  const inputs = (
    <Inputs
      inputs={generator.inputs}
      onChange={generator.changeInputs}
      inTwoColumns={!isWide && width >= TWO_COLUMNS_FROM * textScale}
    />
  );
  const result = <Result generator={generator} />;
  const hasNone = !generator.candidate;
  const isFresh = !hasNone && !generator.isStale;

  return (
    <Page
      title={t('generator.title')}
      onBack={goBack}
      actions={
        <Button look="plain" label={t('generator.buildByHand')} onPress={generator.buildByHand} />
      }>
      {/* On iOS the scroll views make room, and bring the field into sight. */}
      <KeyboardRoom enabled={Platform.OS === 'android'}>
        {isWide ? (
          <SideBySide>
            <InputsColumn keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
              {inputs}
            </InputsColumn>
            {result}
          </SideBySide>
        ) : (
          <ScrollView
            ref={scroll}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={{flexGrow: 1, gap: space.phoneGutter}}>
            {inputs}
            <Fill
              style={{minHeight: SHORTEST_RESULT * textScale}}
              onLayout={({nativeEvent}) => (resultTop.current = nativeEvent.layout.y)}>
              {result}
            </Fill>
          </ScrollView>
        )}
      </KeyboardRoom>
      <Actions>
        <Action
          look={isFresh ? 'soft' : 'solid'}
          label={t('generator.generate')}
          style={
            isWide && {flexGrow: 0, width: INPUTS_WIDTH, marginRight: space.gutter - space.tight}
          }
          onPress={generate}
        />
        <Action
          look="soft"
          label={t('generator.regenerate')}
          disabled={hasNone}
          onPress={generator.regenerate}
        />
        <Action
          look={isFresh ? 'solid' : 'soft'}
          label={t('generator.keep')}
          disabled={hasNone}
          onPress={generator.keep}
        />
      </Actions>
    </Page>
  );
}

function Result({generator}) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  // A browser keeps a covered page in the document, where a second set of tiles has no place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <ResultPanel>
      <Fill onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}>
        {!generator.candidate && (
          <Notice
            icon={faMusic}
            title={t('generator.emptyTitle')}
            text={t('generator.emptyText')}
          />
        )}
        {generator.candidate && width > 0 && !isCovered && <Candidate {...{generator, width}} />}
      </Fill>
    </ResultPanel>
  );
}

const SideBySide = styled.View`
  flex: 1;
  flex-direction: row;
  gap: ${space.gutter}px;
`;

const InputsColumn = styled.ScrollView`
  flex-grow: 0;
  width: ${INPUTS_WIDTH}px;
`;

const ResultPanel = styled(Panel)`
  flex: 1;
`;

const Actions = styled(WrappingRow)`
  gap: ${space.tight}px;
  margin-top: ${space.gap}px;
`;

const Action = memo(styled(Button)`
  flex-grow: 1;
  min-height: 52px;
`);
