import type {Gradient} from '../../src/services/gradient/Gradient';

export const CssGradient: Gradient = ({colors}) => (
  <div
    style={{
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      background: `linear-gradient(to bottom right, ${colors.join(', ')})`,
    }}
  />
);
