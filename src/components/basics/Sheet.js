import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet from '@gorhom/bottom-sheet';
import {createContext, memo, use} from 'react';

import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {colors, fontSizes, radii, space} from '~/common/theme';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {IconButton} from './IconButton';
import {Row, WrappingRow} from './Layout';
import {ModalLayer, Scrim} from './Overlay';
import {Heading, Symbols} from './Text';

const SLIDE = {duration: 160};

// A sheet over the page, shown while it is mounted.
export function Sheet(props) {
  return (
    <ModalLayer label={props.title} onClose={props.onClose}>
      <RouteSheet {...props} />
    </ModalLayer>
  );
}

// The same, for a route that is a transparent modal already. It is `height` high where that fits,
// and leaves `clearTop` of the screen in sight.
export function RouteSheet({height, maxWidth = 640, clearTop = 0, ...content}) {
  const onClose = useLatestCallback(content.onClose);
  return (
    <Content value={content}>
      <Slider {...{height, maxWidth, clearTop, onClose}} />
    </Content>
  );
}

// BottomSheet is slow to render, so changing content passes around it.
const Content = createContext(null);

const Slider = memo(function Slider({height, maxWidth, clearTop, onClose}) {
  const {width} = useScreenSize();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Scrim onPress={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[height + bottom]}
        topInset={Math.max(top, clearTop)}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
        style={{marginHorizontal: Math.max(0, (width - maxWidth) / 2)}}
        backgroundComponent={Paper}
        handleComponent={Handle}
        onClose={onClose}>
        <SheetContent />
      </BottomSheet>
    </Scrim>
  );
});

function SheetContent() {
  const {title, detail, action, onClose, children} = use(Content);
  const {t} = useTranslation();
  const {gutter} = useScreenSize();
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <Row style={{paddingHorizontal: gutter, paddingBottom: space.tight}}>
        <Titles>
          <Heading role="heading">{title}</Heading>
          {detail ? <Detail>{detail}</Detail> : null}
        </Titles>
        <IconButton icon={faXmark} label={t('basics.close')} onPress={onClose} />
        {action}
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: space.phoneGutter,
          paddingHorizontal: gutter,
          paddingBottom: bottom + gutter,
        }}>
        {children}
      </ScrollView>
    </>
  );
}

// The stock background and handle announce themselves as sliders, in English.
const Paper = ({style}) => <White style={style} />;
const Handle = () => <Grip />;

const White = styled.View`
  border-top-left-radius: ${radii.panel}px;
  border-top-right-radius: ${radii.panel}px;
  background-color: ${colors.page};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 6px;
  border-radius: 2px;
  background-color: ${colors.line};
`;

const Titles = styled(WrappingRow)`
  flex: 1;
  row-gap: 0;
`;

const Detail = styled(Symbols)`
  font-size: ${fontSizes.title}px;
  color: ${colors.primaryDeep};
`;
