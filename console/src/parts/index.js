export { api, download, runOperation, upload } from '../services/api';
export { useData } from '../services/queries';
export { ActionButton, ActionDialog } from './ActionDialog';
export { FileButton } from './FileButton';
export { ListPage } from './ListPage';
export { Page, useOpen } from './Page';
export { titled } from './titled';
export { useSingleMutation } from './useSingleMutation';
