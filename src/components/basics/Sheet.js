import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {Component, memo, use, useId, useLayoutEffect, useState} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, fontSizes, space} from '~/common/theme';
import {useAfterPaint} from '~/common/useAfterPaint';
import {useScreenSize} from '~/common/useScreenSize';
import {IconButton} from './IconButton';
import {Row, WrappingRow} from './Layout';
import {ShowSheet} from './SheetHost';
import {Slot, Slots} from './Slots';
import {Heading, Symbols} from './Text';

// A sheet over the page, shown while it is mounted. It is `height` high where that fits, and leaves
// `clearTop` of the screen in sight. The SheetHost draws it a render later, so a text field in it
// must hold its own text, or a device would move the caret.
export function Sheet({height, maxWidth = 640, clearTop = 0, ...content}) {
  const show = use(ShowSheet);
  const id = useId();
  const {title, onClose} = content;
  const [crash, setCrash] = useState(null);
  if (crash) throw crash;
  const guarded = (
    <Relay onCrash={setCrash}>
      <Content {...content} />
    </Relay>
  );
  useLayoutEffect(() => {
    show({id, title, height, maxWidth, clearTop, onClose, content: guarded});
    return () => show(shown => (shown?.id === id ? null : shown));
  });
  return null;
}

// The host lies outside the page's crash guard, so a crash is handed back to the page.
class Relay extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    return !this.state.crashed && this.props.children;
  }
}

function Content({title, detail, action, onClose, children}) {
  const {t} = useTranslation();
  const {gutter} = useScreenSize();
  // The sheet starts to slide at once, and is filled on the way.
  const isFilled = useAfterPaint(true, false);
  if (!isFilled) return null;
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
      <Slots body={children}>
        <Scroller />
      </Slots>
    </>
  );
}

const Scroller = memo(function Scroller() {
  const {gutter} = useScreenSize();
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: space.phoneGutter,
        paddingHorizontal: gutter,
        paddingBottom: bottom + gutter,
      }}>
      <Slot name="body" />
    </ScrollView>
  );
});

const Titles = styled(WrappingRow)`
  flex: 1;
  row-gap: 0;
`;

const Detail = styled(Symbols)`
  font-size: ${fontSizes.title}px;
  color: ${colors.primaryDeep};
`;
