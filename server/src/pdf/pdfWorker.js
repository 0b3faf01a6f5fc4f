import { renderPdf } from './renderPdf.js';
import { serveTasks } from './worker.js';

serveTasks({ renderPdf });
