import {memo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {WrappingRow} from '~/components/basics/Layout';
import {Meter} from '~/components/basics/Meter';
import {Caption, Heading} from '~/components/basics/Text';

const PARTS = ['flow', 'cadence', 'smoothness', 'variety'];

export const Score = memo(function Score({candidate: {score, parts}}) {
  const {t} = useTranslation();
  return (
    <Frame>
      <Total testID="score">{`${t('generator.score')} ${Math.round(score * 100)}`}</Total>
      <Parts>
        {PARTS.map(name => (
          <Part key={name}>
            <Caption>{`${t(`generator.parts.${name}`)} ${Math.round(parts[name] * 100)}`}</Caption>
            <Meter percent={parts[name] * 100} height={4} />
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
  row-gap: 4px;
  column-gap: ${space.tight}px;
`;

const Part = styled.View`
  flex-grow: 1;
  gap: 4px;
`;
