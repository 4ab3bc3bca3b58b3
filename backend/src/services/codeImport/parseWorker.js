// Lets a thread run the TypeScript source. The build puts the bundled thread under this file's name.
import { register } from 'tsx/esm/api';

register();
await import('./parseThread.ts');
