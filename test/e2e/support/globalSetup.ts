export { buildBundle as default } from './bundle';
