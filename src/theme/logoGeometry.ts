const RAIDER_CIRCLE = { cx: 35, cy: 50, r: 13.5 };
const DEFENDER_ARC = { cx: 47, cy: 50, r: 27 };
const DEFENDER_RADIUS = 5.7;
const DEFENDER_ANGLES_DEGREES = [-90, -60, -30, 0, 30, 60, 90];

/** A raider facing a chain of seven defenders, in a 100 x 100 view box. */
export const LOGO_CIRCLES: { cx: number; cy: number; r: number }[] = [
  RAIDER_CIRCLE,
  ...DEFENDER_ANGLES_DEGREES.map((degrees) => {
    const radians = (degrees * Math.PI) / 180;
    return {
      cx: DEFENDER_ARC.cx + DEFENDER_ARC.r * Math.cos(radians),
      cy: DEFENDER_ARC.cy + DEFENDER_ARC.r * Math.sin(radians),
      r: DEFENDER_RADIUS,
    };
  }),
];
