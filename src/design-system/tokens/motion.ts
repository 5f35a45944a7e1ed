export const MOTION = {
  pressScale: 0.97,
  pressDurationMs: 120,
  enterDurationMs: 220,
  pulseDurationMs: 900,
  spring: { damping: 24, stiffness: 260, mass: 0.9 },
} as const;
