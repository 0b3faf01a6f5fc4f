import { DeletionsPage } from './DeletionsPage';

export const privacyFeature = {
  icon: 'account-remove-outline',
  title: 'privacy:title',
  pages: [{ path: '/deletions', component: DeletionsPage, queue: '/console/deletion-requests' }],
  strings: {
    title: 'Deletions',
    about: 'Customers who have asked for their data to be deleted.',
    state: { label: 'Requests', open: 'Open', completed: 'Completed' },
    ready: 'Ready',
    blocked: 'Blocked',
    purged: 'Purged',
    complete: 'Complete',
    confirm: {
      title: 'Delete the data of {{email}}?',
      message:
        'Their accounts close, and their login, devices, documents and preferences are erased. What the law requires is sealed for seven years. This cannot be undone.',
      action: 'Delete data',
    },
    empty: { open: 'No deletion requests are waiting', completed: 'No deletion has been completed' },
    columns: {
      requested_at: 'Requested',
      name: 'Customer',
      email: 'E-mail',
      blockers: 'Status',
      user_id: 'Customer id',
      completed_at: 'Completed',
      completed_by: 'By',
      purge_at: 'Record kept until',
    },
  },
};
