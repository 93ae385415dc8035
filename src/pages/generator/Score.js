import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {colors, space} from '~/common/theme';
import {WrappingRow} from '~/components/basics/Layout';
import {Caption, Heading} from '~/components/basics/Text';

const PARTS = ['flow', 'cadence', 'smoothness', 'variety'];

export const Score = memo(function Score({candidate: {score, parts}}) {
  const {t} = useTranslation();
  return (
    <Frame>
      <Total testID="score">
        {t('generator.score')} {Math.round(score * 100)}
      </Total>
      <Parts>
        {PARTS.map(name => (
          <Part key={name}>
            <Caption>
              {t(`generator.parts.${name}`)} {Math.round(parts[name] * 100)}
            </Caption>
            <Track>
              <Level style={{width: `${parts[name] * 100}%`}} />
            </Track>
          </Part>
        ))}
      </Parts>
    </Frame>
  );
});

const Frame = styled(WrappingRow)`
  row-gap: 4px;
`;

const Total = styled(Heading)`
  min-width: 84px;
`;

const Parts = styled(WrappingRow)`
  flex: 1 1 300px;
  gap: 4px ${space.tight}px;
`;

const Part = styled.View`
  flex-grow: 1;
  gap: 4px;
`;

const Track = styled.View`
  height: 4px;
  border-radius: 2px;
  background-color: ${colors.line};
`;

const Level = styled(Track)`
  background-color: ${colors.primary};
`;
