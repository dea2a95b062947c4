import {useWording} from '../../hooks/useStore';
import {Bullet} from '../basics/Bullet';
import {Card} from '../basics/Card';

const DISCLAIMERS = [
  ['unofficial', 'info'],
  ['guidelines', 'calendar'],
  ['estimates', 'percent'],
  ['noAdvice', 'message-circle'],
  ['notCalculator', 'check-square'],
  ['nothingPersonal', 'eye-off'],
  ['onDevice', 'lock'],
] as const;

export function Disclaimers() {
  const {t} = useWording();
  return (
    <Card>
      {DISCLAIMERS.map(([key, icon]) => (
        <Bullet
          key={key}
          icon={icon}
          iconInk="accent"
          text={t(`disclaimers.${key}`)}
        />
      ))}
    </Card>
  );
}
