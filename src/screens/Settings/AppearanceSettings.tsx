import {Card} from '../../components/basics/Card';
import {Stack} from '../../components/basics/Stack';
import {PillChoice} from '../../components/inputs/Choices';
import {Section} from '../../components/layout/Section';
import {THEMES, type Profile} from '../../domain/household';
import {useSave, useWording} from '../../hooks/useStore';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n/language';
import {edits} from '../../store/edits';

export function AppearanceSettings({profile}: {profile: Profile}) {
  const {t} = useWording();
  const save = useSave();
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <Stack gap="lg">
          <PillChoice
            label={t('settings.theme')}
            columns={3}
            options={THEMES.map(value => ({
              value,
              label: t(`settings.${value}`),
            }))}
            value={profile.theme}
            onChange={theme => save(edits.changeProfile({theme}))}
          />
          <PillChoice<Profile['language']>
            label={t('settings.language')}
            columns={3}
            options={[
              {value: 'system', label: t('settings.system')},
              ...LANGUAGES.map(value => ({
                value,
                label: LANGUAGE_NAMES[value],
              })),
            ]}
            value={profile.language}
            onChange={language => save(edits.changeProfile({language}))}
          />
        </Stack>
      </Card>
    </Section>
  );
}
