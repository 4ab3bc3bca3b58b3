// For outside programs. The app and the server import single modules, which keeps zod out of the app's first script.
export { api } from './schemas/api.ts';
export type { Answer, Route, Sent } from './schemas/api.ts';

export { countPushUps } from './rules/pushUps.ts';
export type { PoseFrame } from './rules/pushUps.ts';
