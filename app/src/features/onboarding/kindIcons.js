export const KIND_ICONS = {
  identity: 'card-account-details-outline',
  name: 'card-account-details-outline',
  individual: 'account-outline',
  smsf: 'piggy-bank-outline',
  trust: 'account-group-outline',
  company: 'domain',
};
