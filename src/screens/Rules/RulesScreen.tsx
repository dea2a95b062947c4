import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Text} from '../../components/basics/Text';
import {Screen} from '../../components/layout/Screen';
import {Footnote, Section} from '../../components/layout/Section';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {SourceList} from '../../components/procedures/SourceList';
import {rules} from '../../data/rules';
import {useWording} from '../../hooks/useStore';
import type {Wording} from '../../i18n/wording';

function sourceGroups({t, language}: Wording) {
  const prefectures = rules.prefectures.flatMap(({name, days, source}) => {
    const title = t('rules.prefectureDays', {prefecture: name[language], days});
    return source ? {title: {ja: title, en: title}, url: source.url} : [];
  });
  return [
    {title: t('rules.general'), sources: rules.sources},
    {title: t('rules.prefectures'), sources: prefectures},
    {title: t('december.loan'), sources: rules.deduction.sources},
    ...Object.values(rules.templates).map(({title, sources}) => ({
      title: title[language],
      sources,
    })),
    ...rules.programmes.map(({name, sources}) => ({
      title: name[language],
      sources,
    })),
  ];
}

export function RulesScreen() {
  const wording = useWording();
  const {t, monthName} = wording;
  const months = rules.reviewMonths.map(monthName).join(t('format.and'));
  return (
    <Screen
      title={t('rules.title')}
      summary={
        <HeadlineCard
          icon="book"
          headline={t('rules.version', {version: rules.version})}
          below={t('rules.reviewed', {months})}
        />
      }>
      <Text>{t('rules.offline')}</Text>
      <Section title={t('rules.sources')}>
        <CardGroup>
          {sourceGroups(wording).map(({title, sources}) => (
            <Disclosure key={title} title={title}>
              <SourceList sources={sources} />
            </Disclosure>
          ))}
        </CardGroup>
      </Section>
      <Footnote text={t('disclaimers.footer')} />
    </Screen>
  );
}
