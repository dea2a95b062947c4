import {Formik} from 'formik';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {YesNoChoice} from '../../components/inputs/Choices';
import {DateField} from '../../components/inputs/DateField';
import {Sheet} from '../../components/layout/Sheet';
import type {Day} from '../../data/vocabulary';
import type {Profile} from '../../domain/household';
import {repaymentForm} from '../../domain/validation/forms';
import {useFormField} from '../../hooks/useFormField';
import {useSave, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';

interface Values {
  date: Day | null;
  under10Years: boolean | null;
}

const NONE: Values = {date: null, under10Years: null};

function RepaymentFields() {
  const {t} = useWording();
  const field = useFormField<Values>();
  return (
    <>
      <DateField {...field('date')} label={t('repayment.date')} />
      <YesNoChoice
        {...field('under10Years')}
        label={t('repayment.question')}
        help={t('repayment.help')}
      />
    </>
  );
}

interface Props {
  profile: Profile;
  onClose(): void;
}

export function RepaymentSheet({profile, onClose}: Props) {
  const {t} = useWording();
  const save = useSave();
  const {earlyRepaymentDate: date, under10Years, handoverDate} = profile;

  async function record(values: Values) {
    const change = edits.changeProfile({
      earlyRepaymentDate: values.date,
      under10Years: values.under10Years ?? false,
    });
    if (await save(change)) {
      onClose();
    }
  }

  return (
    <Formik
      initialValues={date ? {date, under10Years} : NONE}
      validationSchema={repaymentForm(handoverDate)}
      onSubmit={record}>
      {({submitForm}) => (
        <Sheet
          title={t('repayment.title')}
          onClose={onClose}
          footer={
            <ButtonRow>
              {date !== null && (
                <Button
                  variant="secondary"
                  label={t('repayment.remove')}
                  onPress={() => record(NONE)}
                />
              )}
              <Button label={t('common.save')} onPress={submitForm} />
            </ButtonRow>
          }>
          <RepaymentFields />
        </Sheet>
      )}
    </Formik>
  );
}
