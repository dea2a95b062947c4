import {useFormikContext} from 'formik';
import {useRef} from 'react';
import {useWindowDimensions, type ScrollView} from 'react-native';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {FormProblem} from '../../components/inputs/FormProblem';
import {Hero} from '../../components/layout/Hero';
import {TOPICS, type Topic} from '../../components/profile/topics';
import type {ProfileAnswers} from '../../domain/profileAnswers';
import {useWording} from '../../hooks/useStore';
import {AcquisitionTaxQuestion} from './AcquisitionTaxQuestion';
import {PageDots} from './PageDots';
import {WelcomeFrame} from './WelcomeFrame';

const ROOMY_HEIGHT = 700;

interface Props {
  topic: Topic;
  page: number;
  onTurn(page: number): void;
}

export function TopicPage({topic, page, onTurn}: Props) {
  const {t} = useWording();
  const form = useFormikContext<ProfileAnswers>();
  const scroll = useRef<ScrollView>(null);
  const {name, emblem, Questions, checked} = topic;
  const isLast = page === TOPICS.length - 1;

  async function next() {
    const errors = await form.validateForm();
    const wrong = checked.filter(field => errors[field]);
    if (wrong.length > 0) {
      await form.setTouched(Object.fromEntries(wrong.map(key => [key, true])));
      scroll.current?.scrollToEnd();
    } else if (isLast) {
      await form.submitForm();
    } else {
      onTurn(page + 1);
    }
  }

  return (
    <WelcomeFrame
      scrollRef={scroll}
      // An answer can add a question, which must not appear out of sight.
      onGrow={() => scroll.current?.scrollToEnd()}
      top={<PageDots page={page} total={TOPICS.length} />}
      footer={
        <>
          <FormProblem />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => onTurn(page - 1)}
            />
            <Button
              label={t(isLast ? 'welcome.finish' : 'common.next')}
              disabled={form.isSubmitting}
              onPress={next}
            />
          </ButtonRow>
        </>
      }>
      <Hero
        {...emblem}
        discSize={useWindowDimensions().height > ROOMY_HEIGHT ? 96 : 64}
        title={t(`topics.${name}.question`)}
        text={t(`topics.${name}.why`)}
      />
      <Questions />
      {name === 'dates' && <AcquisitionTaxQuestion />}
    </WelcomeFrame>
  );
}
