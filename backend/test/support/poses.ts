import type { Joint } from '@fitness/domain/rules/pushUps';

/** A side view of a plank with its hands on the floor, at one elbow angle. */
export function plankAt(elbowDegrees: number): Joint[] {
  const half = (elbowDegrees * Math.PI) / 360;
  const [floor, bone] = [240, 40];
  const shoulderY = floor - 2 * bone * Math.sin(half);
  const along = (share: number): Joint => [70 + share * 210, shoulderY + share * (floor - shoulderY), 1];
  const joints: Joint[] = [
    along(0),
    [70 + bone * Math.cos(half), floor - bone * Math.sin(half), 1],
    [70, floor, 1],
    along(0.4),
    along(0.7),
    along(1),
  ];
  return joints.flatMap((joint) => [joint, joint]);
}

export const repsOf = (count: number, lowest = 70, highest = 172) =>
  Array.from({ length: count }, () => [highest, 130, lowest, 130, highest].map(plankAt)).flat();
