import type { Joint } from './pushUps.ts';

/** The side of the model's square input, and of the square pictures that the cameras supply. */
export const MODEL_SIDE = 256;
export const PICTURE_PIXELS = 320;

/** Runs MediaPipe's `pose_landmark_full` on RGB from 0 to 1, and returns its first two outputs. */
export type PoseModel = (
  input: Float32Array<ArrayBuffer>,
) => Promise<[landmarks: ArrayLike<number>, presence: ArrayLike<number>]>;

export interface SquarePicture {
  pixels: ArrayLike<number>;
  channels: 3 | 4;
}

/** A square of the picture, turned by `angle` so that the body in it stands upright. */
interface Crop {
  x: number;
  y: number;
  side: number;
  angle: number;
}

const JOINT_LANDMARKS = [11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const [BODY_CENTRE, BODY_TOP] = [33, 34];
const VALUES_A_LANDMARK = 5;
const MIN_PRESENCE = 0.5;
const MIN_CROP = PICTURE_PIXELS / 8;

// The model finds only upright bodies, so a search tries the whole picture each way up.
const SEARCH: Crop[] = [0, 1, 2, 3].map((quarter) => ({
  x: PICTURE_PIXELS / 2,
  y: PICTURE_PIXELS / 2,
  side: PICTURE_PIXELS,
  angle: (quarter * Math.PI) / 2,
}));

function cut({ pixels, channels }: SquarePicture, { x, y, side, angle }: Crop): Float32Array<ArrayBuffer> {
  const input = new Float32Array(MODEL_SIDE * MODEL_SIDE * 3);
  const [cos, sin] = [(Math.cos(angle) * side) / MODEL_SIDE, (Math.sin(angle) * side) / MODEL_SIDE];
  for (let row = -MODEL_SIDE / 2, to = 0; row < MODEL_SIDE / 2; row++) {
    for (let column = -MODEL_SIDE / 2; column < MODEL_SIDE / 2; column++, to += 3) {
      const sourceX = Math.round(x + column * cos - row * sin);
      const sourceY = Math.round(y + column * sin + row * cos);
      if (sourceX < 0 || sourceY < 0 || sourceX >= PICTURE_PIXELS || sourceY >= PICTURE_PIXELS) continue;
      const from = (sourceY * PICTURE_PIXELS + sourceX) * channels;
      for (let colour = 0; colour < 3; colour++) input[to + colour] = (pixels[from + colour] ?? 0) / 255;
    }
  }
  return input;
}

function jointIn(landmarks: ArrayLike<number>, index: number, { x, y, side, angle }: Crop): Joint {
  const value = (offset: number): number => landmarks[index * VALUES_A_LANDMARK + offset] ?? 0;
  const [across, down] = [(value(0) / MODEL_SIDE - 0.5) * side, (value(1) / MODEL_SIDE - 0.5) * side];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x + across * cos - down * sin, y + across * sin + down * cos, 1 / (1 + Math.exp(-value(3)))];
}

/** Follows one person from picture to picture. The returned function gives their twelve joints, or null. */
export function trackPose(model: PoseModel): (picture: SquarePicture) => Promise<Joint[] | null> {
  let following: Crop | undefined;
  return async (picture) => {
    let best: { landmarks: ArrayLike<number>; presence: number; crop: Crop } | undefined;
    for (const crop of following ? [following] : SEARCH) {
      const [landmarks, { 0: presence = 0 }] = await model(cut(picture, crop));
      if (presence >= (best?.presence ?? MIN_PRESENCE)) best = { landmarks, presence, crop };
    }
    following = undefined;
    if (!best) return null;

    const { landmarks, crop } = best;
    const [[x, y], [topX, topY]] = [
      jointIn(landmarks, BODY_CENTRE, crop),
      jointIn(landmarks, BODY_TOP, crop),
    ];
    const side = 2.5 * Math.hypot(topX - x, topY - y);
    if (side >= MIN_CROP) following = { x, y, side, angle: Math.atan2(topX - x, y - topY) };
    return JOINT_LANDMARKS.map((index) => jointIn(landmarks, index, crop));
  };
}
