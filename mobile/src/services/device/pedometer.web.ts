export { healthStore as pedometer } from './healthStore';
