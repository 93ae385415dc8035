import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, space} from '~/common/theme';
import {useAnnouncement} from '~/common/useAnnouncement';
import {Button} from '~/components/basics/Button';
import {Row} from '~/components/basics/Layout';
import {Strong} from '~/components/basics/Text';
import {useSaving} from '~/hooks/useSaving';

export function SaveBanner() {
  const {t} = useTranslation();
  const {failed, saveNow} = useSaving();
  useAnnouncement(failed && t('root.saveFailed'));
  if (!failed) return null;
  return (
    <Banner role="alert">
      <Message>{t('root.saveFailed')}</Message>
      <Button look="soft" label={t('basics.retry')} onPress={saveNow} />
    </Banner>
  );
}

const Banner = styled(Row)`
  padding: ${space.tight}px ${space.gutter}px;
  background-color: ${colors.banner};
`;

const Message = styled(Strong)`
  flex: 1;
  color: ${colors.ink};
`;
