/** x and y in pixels, with y downwards, and how surely it was seen, from 0 to 1. */
export type Joint = readonly [x: number, y: number, visibility: number];

/** Left then right of each: shoulders, elbows, wrists, hips, knees, ankles. Null where nobody was found. */
export interface PoseFrame {
  t: number;
  points: readonly Joint[] | null;
}

export interface PushUpCount {
  reps: number;
  isDown: boolean;
  /** When a push-up posture was last seen. */
  seenAt: number;
  hint: 'stepBack' | 'placePhone' | null;
}

export const NO_PUSH_UPS: PushUpCount = { reps: 0, isDown: false, seenAt: -Infinity, hint: null };

const BENT_DEGREES = 90;
const STRAIGHT_DEGREES = 160;
const MIN_VISIBILITY = 0.5;
// Seen at an angle from the front, a plank leans less than it does from the side.
const MIN_LEAN_DEGREES = 40;
const FORGET_AFTER_MS = 1500;

type Side = Record<'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee', Joint>;

const UNSEEN: Joint = [0, 0, 0];
const degrees = (radians: number): number => (radians * 180) / Math.PI;
const clarityOf = ({ shoulder, elbow, wrist }: Side): number => Math.min(shoulder[2], elbow[2], wrist[2]);

function sideOf(points: readonly Joint[], offset: 0 | 1): Side {
  const joint = (pair: number): Joint => points[pair * 2 + offset] ?? UNSEEN;
  return { shoulder: joint(0), elbow: joint(1), wrist: joint(2), hip: joint(3), knee: joint(4) };
}

function elbowAngle({ shoulder, elbow, wrist }: Side): number {
  const bearing = ([x, y]: Joint): number => degrees(Math.atan2(y - elbow[1], x - elbow[0]));
  const turn = Math.abs(bearing(shoulder) - bearing(wrist));
  return Math.min(turn, 360 - turn);
}

/** The trunk is far from upright, and the hands are below the shoulders, about as low as the knees. */
function isPlank({ shoulder, wrist, hip, knee }: Side): boolean {
  const [across, down] = [Math.abs(hip[0] - shoulder[0]), hip[1] - shoulder[1]];
  const handsOnFloor = knee[2] < MIN_VISIBILITY || wrist[1] > knee[1] - Math.hypot(across, down) / 2;
  return degrees(Math.atan2(across, down)) >= MIN_LEAN_DEGREES && wrist[1] > shoulder[1] && handsOnFloor;
}

/** A rep counts when the elbows go below 90° and then back above 160°. */
export function countFrame(count: PushUpCount, { t, points }: PoseFrame): PushUpCount {
  const [left, right] = [sideOf(points ?? [], 0), sideOf(points ?? [], 1)];
  const side = clarityOf(left) >= clarityOf(right) ? left : right;
  if (clarityOf(side) < MIN_VISIBILITY) return { ...count, hint: 'stepBack' };
  if (!isPlank(side)) return { ...count, hint: 'placePhone' };

  // The arms bend together, so each is a reading of one angle, worth as much as it is clear.
  const angle =
    (elbowAngle(left) * clarityOf(left) + elbowAngle(right) * clarityOf(right)) /
    (clarityOf(left) + clarityOf(right));
  const wasDown = count.isDown && (count.hint === null || t - count.seenAt <= FORGET_AFTER_MS);
  const rose = wasDown && angle > STRAIGHT_DEGREES;
  return {
    reps: count.reps + Number(rose),
    isDown: angle < BENT_DEGREES || (wasDown && !rose),
    seenAt: t,
    hint: null,
  };
}

export function countPushUps(frames: readonly PoseFrame[]): number {
  return frames.reduce(countFrame, NO_PUSH_UPS).reps;
}
