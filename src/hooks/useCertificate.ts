import {useServices} from '../contexts/ServicesContext';
import type {CertificateType} from '../data/vocabulary';
import {edits} from '../store/edits';
import {selectCertificates} from '../store/selectors';
import {useHomeSelector, useSave} from './useStore';

export function useCertificate(type: CertificateType) {
  const {clock} = useServices();
  const save = useSave();
  const saved = useHomeSelector(state => selectCertificates(state)[type]);
  return {
    stored: saved?.stored ?? false,
    location: saved?.location ?? '',
    change: (change: {stored: boolean} | {location: string}) => {
      const updatedAt = new Date(clock.now()).toISOString();
      return save(edits.changeCertificate({type, updatedAt, ...change}));
    },
  };
}
