export const approvalsArea = { name: 'approvals', setup: () => ({}) };
