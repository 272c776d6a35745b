/** The kite mark as SVG paths, upright and centred on the origin. The app and its icons share it. */
export const KITE_PATHS = {
  leftSail: 'M0 -38 L-32 -6 L0 30 Z',
  rightSail: 'M0 -38 L32 -6 L0 30 Z',
  bow: 'M-32 -6 Q0 -34 32 -6',
  tail: 'M0 30 L-9 43 L9 43 Z',
};
