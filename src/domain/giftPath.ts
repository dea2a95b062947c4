import type {TemplateKey} from '../data/types';
import type {Day} from '../data/vocabulary';
import {daysBetween} from './calendar/days';
import type {Facts} from './facts';
import {giftDatesOf} from './home';
import type {HomeRecord} from './household';
import {isOpen, isOverdue, type Procedure} from './procedures/procedure';
import {paperProgress, papersOf, progressOf, type Progress} from './progress';

export type StepState = 'done' | 'onCourse' | 'atRisk';

export interface GiftStep {
  name: 'acquire' | 'moveIn' | 'papers' | 'declare' | 'amend';
  state: StepState;
  by: Day;
  /** The item that the step follows, where the dates alone cannot tell. */
  procedure?: Procedure;
}

export interface GiftPath {
  giftYear: number;
  steps: GiftStep[];
  /** A late declaration, or else the step left that is due first. */
  current?: GiftStep;
  progress: Progress;
  declaration: Procedure;
  papers: Progress;
  /** The planned move has come, and the owner has not yet confirmed it. */
  asksMovedIn: boolean;
}

export function buildGiftPath(
  {profile, bringItems}: Pick<HomeRecord, 'profile' | 'bringItems'>,
  procedures: Procedure[],
  facts: Facts,
  today: Day,
): GiftPath | null {
  const find = (key: TemplateKey) =>
    procedures.find(({templateKey}) => templateKey === key);
  const {giftYear, handoverDate, occupancyDate} = profile;
  const declaration = find('giftDeclaration');
  if (giftYear === null || !declaration) {
    return null;
  }
  const {due, moveInBy} = giftDatesOf(giftYear);

  const fromDate = (name: GiftStep['name'], day: Day): GiftStep => {
    const inTime = day <= today ? 'done' : 'onCourse';
    return {name, by: due, state: day > due ? 'atRisk' : inTime};
  };
  const fromItem = (
    name: GiftStep['name'],
    procedure: Procedure,
    plannedLate = false,
  ): GiftStep => {
    const late = plannedLate || isOverdue(procedure, today);
    const whileOpen = late ? 'atRisk' : 'onCourse';
    return {
      name,
      procedure,
      by: procedure.effectiveDueDate ?? due,
      state: isOpen(procedure) ? whileOpen : 'done',
    };
  };

  const ridgeRaising = find('giftRidgeRaising');
  const moveIn = find('giftMoveIn');
  const amendedReturn = find('giftAmendedReturn');
  const declare = fromItem('declare', declaration);
  const papers = paperProgress(
    papersOf(declaration, facts),
    bringItems[declaration.id],
  );
  const gathered = papers.done === papers.total || declare.state === 'done';
  const steps: GiftStep[] = [
    ridgeRaising
      ? fromItem('acquire', ridgeRaising)
      : fromDate('acquire', handoverDate),
    moveIn
      ? fromItem('moveIn', moveIn, occupancyDate > moveInBy)
      : fromDate('moveIn', occupancyDate),
    {name: 'papers', by: declare.by, state: gathered ? 'done' : 'onCourse'},
    declare,
    ...(amendedReturn ? [fromItem('amend', amendedReturn)] : []),
  ];
  return {
    giftYear,
    steps,
    current:
      declare.state === 'atRisk'
        ? declare
        : steps
            .filter(step => step.state !== 'done')
            .sort((a, b) => daysBetween(b.by, a.by))[0],
    progress: progressOf(steps, step => step.state === 'done'),
    declaration,
    papers,
    asksMovedIn:
      moveIn !== undefined &&
      isOpen(moveIn) &&
      occupancyDate <= moveInBy &&
      occupancyDate <= today,
  };
}
