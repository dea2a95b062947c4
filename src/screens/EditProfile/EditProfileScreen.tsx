import {FormikProvider, useFormik, type FormikHelpers} from 'formik';
import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {FormScreen, SAVED} from '../../components/layout/FormScreen';
import {Section} from '../../components/layout/Section';
import {Sheet} from '../../components/layout/Sheet';
import {TOPICS} from '../../components/profile/topics';
import {ownDate} from '../../domain/household';
import {
  answersFrom,
  factsFrom,
  type ProfileAnswers,
} from '../../domain/profileAnswers';
import {profileForm} from '../../domain/validation/forms';
import {useFormRules} from '../../hooks/useFormRules';
import {useHomeSelector, useSave, useWording} from '../../hooks/useStore';
import {edits, type EntryChanges} from '../../store/edits';
import {selectEntries, selectProfile} from '../../store/selectors';

export function EditProfileScreen() {
  const {t, fullDay} = useWording();
  const save = useSave();
  const profile = useHomeSelector(selectProfile);
  const taxDate =
    useHomeSelector(selectEntries).acquisitionTax?.userOverrideDate;
  const [askingAboutTax, setAskingAboutTax] = useState(false);

  async function finish(
    answers: ProfileAnswers,
    {setStatus}: Pick<FormikHelpers<ProfileAnswers>, 'setStatus'>,
    entries?: EntryChanges,
  ) {
    setAskingAboutTax(false);
    if (await save(edits.changeProfile({...factsFrom(answers), entries}))) {
      setStatus(SAVED);
    }
  }

  const form = useFormik<ProfileAnswers>({
    initialValues: answersFrom(profile),
    validate: useFormRules(profileForm),
    onSubmit: async (answers, helpers) => {
      const movesTax =
        answers.handoverDate !== profile.handoverDate ||
        answers.prefectureCode !== profile.prefectureCode;
      if (taxDate && movesTax) {
        setAskingAboutTax(true);
      } else {
        await finish(answers, helpers);
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <FormScreen title={t('profile.edit')}>
        <Text ink="muted">{t('profile.keeps')}</Text>
        {TOPICS.map(({name, Questions}) => (
          <Section key={name} title={t(`topics.${name}.title`)}>
            <Stack gap="gutter">
              <Questions />
            </Stack>
          </Section>
        ))}
        {askingAboutTax && taxDate ? (
          <Sheet
            title={t('profile.taxDateTitle')}
            onClose={() => setAskingAboutTax(false)}
            footer={
              <ButtonRow>
                <Button
                  variant="secondary"
                  label={t('profile.taxDateKeep')}
                  onPress={() => finish(form.values, form)}
                />
                <Button
                  label={t('profile.taxDateClear')}
                  onPress={() =>
                    finish(form.values, form, {acquisitionTax: ownDate(null)})
                  }
                />
              </ButtonRow>
            }>
            <Text>{t('profile.taxDateText', {date: fullDay(taxDate)})}</Text>
          </Sheet>
        ) : null}
      </FormScreen>
    </FormikProvider>
  );
}
