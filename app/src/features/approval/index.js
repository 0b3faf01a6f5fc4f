import { ApprovalDialogs } from './ApprovalDialogs';
import { strings } from './strings';

export default { strings, slots: { 'app.overlays': [{ key: 'approval', component: ApprovalDialogs }] } };
