import { ApprovalDialogs } from './ApprovalDialogs';
import { strings } from './strings';

export { approve, enrol, enrolTitle } from './approve';
export { useApproval } from './useApproval';

export default { strings, slots: { 'app.overlays': [{ key: 'approval', component: ApprovalDialogs }] } };
