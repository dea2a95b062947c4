import {formatJapanTime} from '../standIns/japanTime';

export function Time({at}: {at: number}) {
  return <time>{formatJapanTime(at).replace('T', ' ')}</time>;
}
