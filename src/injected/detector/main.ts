import { detect } from './detect';
import { quietly } from './hooks';

quietly(detect)(window);
