import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, sizes, space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {IconButton} from './IconButton';
import {Title} from './Text';

// A white page with the header: back chevron and title left, `actions` right.
// The root layout keeps it clear of the status bar.
export function Page({title, onBack, actions, children}) {
  const {t} = useTranslation();
  const {gutter} = useScreenSize();
  const {left, right, bottom} = useSafeAreaInsets();
  const padding = {
    paddingLeft: left + gutter,
    paddingRight: right + gutter,
    paddingBottom: Math.max(bottom, space.phoneGutter),
  };
  return (
    <Frame role="main" style={padding}>
      <Header>
        {onBack && <Back icon={faChevronLeft} label={t('basics.back')} onPress={onBack} />}
        <PageTitle role="heading" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {title}
        </PageTitle>
        {actions}
      </Header>
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  flex: 1;
  background-color: ${colors.page};
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${sizes.header}px;
`;

const Back = styled(IconButton)`
  margin-left: -14px;
  margin-right: -4px;
`;

const PageTitle = styled(Title)`
  flex: 1;
`;
