import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeadlineWidget');
