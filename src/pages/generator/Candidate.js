import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {keyName} from '~/common/keyName';
import {colors, radii, space} from '~/common/theme';
import {useAfterPaint} from '~/common/useAfterPaint';
import {useAnnouncement} from '~/common/useAnnouncement';
import {useScreenSize} from '~/common/useScreenSize';
import {Fill, Row, WrappingRow} from '~/components/basics/Layout';
import {Strong, Symbols, Title} from '~/components/basics/Text';
import {Staff} from '~/components/staff/Staff';
import {Transport} from '~/components/Transport';
import {CandidateTiles} from './CandidateTiles';
import {Score} from './Score';

export function Candidate({generator, width}) {
  const {set, candidate, timeline, isStale, symbolStyle, playback, hearChord} = generator;
  const {t} = useTranslation();
  const {soundingIndex} = playback;
  const position = t('generator.position', {rank: set.cursor + 1, total: set.candidates.length});
  useAnnouncement(isStale ? t('generator.stale') : position);
  // A new candidate's tiles show first, and its staff a moment later.
  const engraved = useAfterPaint(timeline);
  const {isPhone} = useScreenSize();
  const stale = isStale && <Stale role="status">{t('generator.stale')}</Stale>;
  return (
    <Frame>
      <Row>
        <Fill>
          <Title aria-live="polite">{position}</Title>
          <Remarks>
            <KeyLine>{keyName(t, set.inputs)}</KeyLine>
            {!isPhone && stale}
          </Remarks>
        </Fill>
        <Transport playback={playback} />
      </Row>
      {isPhone && stale}
      <Score candidate={candidate} />
      <CandidateTiles
        chords={candidate.chords}
        {...{timeline, symbolStyle, soundingIndex, width}}
        onPress={hearChord}
      />
      <Staff timeline={engraved} {...{symbolStyle, soundingIndex}} />
    </Frame>
  );
}

const Frame = styled.View`
  flex: 1;
  gap: ${space.gap}px;
`;

const Remarks = styled(WrappingRow)`
  row-gap: 2px;
  min-height: 24px;
`;

const KeyLine = styled(Symbols)`
  color: ${colors.textMuted};
`;

const Stale = styled(Strong)`
  overflow: hidden;
  flex-shrink: 1;
  padding: 3px ${space.gap}px;
  border-radius: ${radii.menu}px;
  background-color: ${colors.banner};
  color: ${colors.ink};
`;
