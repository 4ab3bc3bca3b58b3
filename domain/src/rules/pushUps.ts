/** x and y in pixels, with y downwards, and how surely it was seen, from 0 to 1. */
export type Joint = readonly [x: number, y: number, visibility: number];

/** Left then right of each: shoulders, elbows, wrists, hips, knees, ankles. Null where nobody was found. */
export interface PoseFrame {
  t: number;
  points: readonly Joint[] | null;
}

export const PUSH_UP_HINTS = ['placePhone', 'stepBack'] as const;

export interface PushUpCount {
  reps: number;
  isDown: boolean;
  /** When a push-up posture was last seen. */
  seenAt: number;
  inPosition: boolean;
  /** When the arms were last out of sight. */
  hiddenAt: number;
  hints: Record<(typeof PUSH_UP_HINTS)[number], boolean>;
}

export const NO_PUSH_UPS: PushUpCount = {
  reps: 0,
  isDown: false,
  seenAt: -Infinity,
  inPosition: false,
  hiddenAt: -Infinity,
  hints: { placePhone: false, stepBack: false },
};

const BENT_DEGREES = 90;
const STRAIGHT_DEGREES = 160;
const MIN_VISIBILITY = 0.5;
// Seen at an angle from the front, a plank leans less than it does from the side.
const MIN_LEAN_DEGREES = 40;
const FORGET_AFTER_MS = 1500;
const HINT_AFTER_MS = 500;
const HINT_READING_MS = 3000;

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

/** Hints hold still: a stray frame raises none, and where to put the phone stays until a plank is seen. */
function outOfPosition(count: PushUpCount, t: number, seesArms: boolean): PushUpCount {
  if (t - count.seenAt < HINT_AFTER_MS) return { ...count, inPosition: false };
  const hiddenAt = seesArms ? count.hiddenAt : t;
  const hints = { placePhone: seesArms || count.hints.placePhone, stepBack: t - hiddenAt < HINT_READING_MS };
  return { ...count, inPosition: false, hiddenAt, hints };
}

/** A rep counts when the elbows go below 90° and then back above 160°. */
export function countFrame(count: PushUpCount, { t, points }: PoseFrame): PushUpCount {
  const [left, right] = [sideOf(points ?? [], 0), sideOf(points ?? [], 1)];
  const side = clarityOf(left) >= clarityOf(right) ? left : right;
  const seesArms = clarityOf(side) >= MIN_VISIBILITY;
  if (!seesArms || !isPlank(side)) return outOfPosition(count, t, seesArms);

  // The arms bend together, so each is a reading of one angle, worth as much as it is clear.
  const angle =
    (elbowAngle(left) * clarityOf(left) + elbowAngle(right) * clarityOf(right)) /
    (clarityOf(left) + clarityOf(right));
  const wasDown = count.isDown && (count.inPosition || t - count.seenAt <= FORGET_AFTER_MS);
  const rose = wasDown && angle > STRAIGHT_DEGREES;
  return {
    ...NO_PUSH_UPS,
    reps: count.reps + Number(rose),
    isDown: angle < BENT_DEGREES || (wasDown && !rose),
    seenAt: t,
    inPosition: true,
  };
}

export function countPushUps(frames: readonly PoseFrame[]): number {
  return frames.reduce(countFrame, NO_PUSH_UPS).reps;
}
