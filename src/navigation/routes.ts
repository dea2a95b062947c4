import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {Draft} from '../domain/procedures/followUps';

export type TabRoutes = {
  Home: undefined;
  Timeline: undefined;
  Certificates: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Detail: {id: string; editingDate?: boolean};
  /** With an id it edits that deadline; without, the rest prefill a new one. */
  DeadlineForm: Draft & {id?: string};
  CatchUp: undefined;
  Gift: undefined;
  Subsidies: undefined;
  AddProgramme: {id: string};
  Year: {number: number};
  Deduction: undefined;
  EditProfile: undefined;
  Reminders: undefined;
  Rules: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;
