export { score } from '../score.mjs';
