export { prepareTemplate as default } from '../../support/freshDatabase.js';
