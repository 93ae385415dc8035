import styled from 'styled-components/native';
import licenses from '~/assets/licenses/licenses.json';
import {LANGUAGES, useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {Choice} from '~/components/basics/Choice';
import {Column} from '~/components/basics/Layout';
import {Page} from '~/components/basics/Page';
import {Heading} from '~/components/basics/Text';
import {LengthStepper} from '~/components/harmony/Steppers';
import {VoicingChoice} from '~/components/harmony/VoicingChoice';
import {goBack} from '~/hooks/navigation';
import {useSettings} from '~/hooks/useSettings';
import {chordSymbol} from '~/music/theory/describe';
import {License} from './License';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = {en: 'English', es: 'Español'};

const SYMBOL_STYLES = ['text', 'jazz'].map(value => ({
  value,
  text: chordSymbol({root: 'C', quality: 'maj7'}, value),
}));

export function Settings() {
  const {t} = useTranslation();
  const {settings, sounds, change, chooseSound} = useSettings();
  return (
    <Page title={t('settings.title')} onBack={goBack}>
      <Scroller keyboardShouldPersistTaps="handled">
        <Sections>
          {/* First, so that its one typed field stays above the keyboard. */}
          <Section title={t('settings.defaults')}>
            <LengthStepper
              label={t('settings.defaultLength')}
              value={settings.defaultLength}
              onChange={defaultLength => change({defaultLength})}
            />
            <VoicingChoice
              label={t('settings.defaultVoicing')}
              columns={4}
              value={settings.defaultVoicing}
              onChange={defaultVoicing => change({defaultVoicing})}
            />
          </Section>
          <Section title={t('settings.general')}>
            <Choice
              label={t('settings.sound')}
              options={sounds.map(value => ({value, text: t(`settings.sounds.${value}`)}))}
              columns={3}
              value={settings.sound}
              onChange={chooseSound}
            />
            <Choice
              label={t('settings.symbolStyle')}
              options={SYMBOL_STYLES}
              columns={2}
              symbols
              value={settings.symbolStyle}
              onChange={symbolStyle => change({symbolStyle})}
            />
            <Choice
              label={t('settings.language')}
              options={[
                {value: null, text: t('settings.deviceLanguage')},
                ...LANGUAGES.map(value => ({value, text: LANGUAGE_NAMES[value]})),
              ]}
              columns={3}
              value={settings.locale}
              onChange={locale => change({locale})}
            />
          </Section>
          <Section title={t('settings.licenses')}>
            {licenses.map(license => (
              <License key={license.name} {...license} />
            ))}
          </Section>
        </Sections>
      </Scroller>
    </Page>
  );
}

function Section({title, children}) {
  return (
    <Column>
      <Heading role="heading" aria-level={2}>
        {title}
      </Heading>
      {children}
    </Column>
  );
}

const Scroller = styled.ScrollView`
  flex: 1;
`;

const Sections = styled.View`
  align-self: center;
  gap: ${space.gutter + space.tight}px;
  width: 100%;
  max-width: 640px;
`;
