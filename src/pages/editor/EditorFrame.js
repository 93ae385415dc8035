import {memo} from 'react';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {space} from '~/common/theme';
import {KeyboardRoom} from '~/components/basics/KeyboardRoom';
import {Column, Panel} from '~/components/basics/Layout';
import {Page} from '~/components/basics/Page';
import {Slot} from '~/components/basics/Slots';
import {goBack} from '~/hooks/navigation';

// With less room than this for the staff, it scrolls together with the lane.
export const SHORTEST_STAFF = 270;
const SCROLLING = {gap: space.gap};

export const EditorFrame = memo(function EditorFrame({title, isCramped}) {
  return (
    <Page title={title} onBack={goBack} actions={<Slot name="header" />}>
      <Parts>
        <Music {...(isCramped && {as: ScrollView, contentContainerStyle: SCROLLING})}>
          <Slot name="lane" />
          <Slot name="legend" />
          <StaffPanel $isCramped={isCramped}>
            <Slot name="staff" />
          </StaffPanel>
        </Music>
        <Slot name="bar" />
      </Parts>
    </Page>
  );
});

const Parts = styled(KeyboardRoom)`
  gap: ${space.gap}px;
`;

const Music = styled(Column)`
  flex: 1;
`;

const StaffPanel = styled(Panel)`
  ${props => (props.$isCramped ? `height: ${SHORTEST_STAFF}px;` : 'flex: 1;')}
  padding: ${space.tight}px;
`;
