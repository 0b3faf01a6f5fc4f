import { prepareTemplate } from './freshDatabase.js';

export const setup = prepareTemplate;
