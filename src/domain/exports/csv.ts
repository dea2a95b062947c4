import Papa from 'papaparse';
import {rules} from '../../data/rules';
import {CERTIFICATE_TYPES} from '../../data/vocabulary';
import type {Wording} from '../../i18n/wording';
import type {HomeRecord} from '../household';
import {byDate, type Procedure} from '../procedures/procedure';

// Papa's own pattern misses cells with a line break, and the full-width signs
// that Japanese Excel also runs.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

const toCsv = (fields: string[], data: (string | null)[][]) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse({fields, data}, {escapeFormulae: FORMULA_START});

export const proceduresCsv = (procedures: Procedure[], {t}: Wording) =>
  toCsv(
    ['title', 'category', 'effectiveDueDate', 'status', 'submittedAt', 'note'],
    [...procedures]
      .sort(byDate)
      .map(procedure => [
        procedure.title,
        t(`category.${procedure.category}`),
        procedure.effectiveDueDate,
        t(`status.${procedure.status}`),
        procedure.submittedAt,
        procedure.note,
      ]),
  );

export const certificatesCsv = (
  certificates: HomeRecord['certificates'],
  {t, language}: Wording,
) =>
  toCsv(
    ['type', 'stored', 'location'],
    CERTIFICATE_TYPES.map(type => [
      rules.certificates[type].name[language],
      t(certificates[type]?.stored ? 'common.yes' : 'common.no'),
      certificates[type]?.location ?? '',
    ]),
  );
