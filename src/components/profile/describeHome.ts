import {prefectureOf} from '../../domain/home';
import type {HomeFacts} from '../../domain/household';
import type {Wording} from '../../i18n/wording';

export const describeHome = (
  {houseType, prefectureCode, handoverDate}: HomeFacts,
  {t, language, plainDay}: Wording,
) => ({
  headline: [
    t(`houseType.${houseType}.label`),
    prefectureOf(prefectureCode)?.name[language],
  ].join(t('format.dot')),
  below: t('profile.handoverOn', {date: plainDay(handoverDate)}),
});
