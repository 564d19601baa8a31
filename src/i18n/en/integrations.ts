export const integrations = {
  title: 'Work system',
  emptyTitle: 'Connect your work system',
  introduction:
    'With an API key, your own system can send tasks here, and read people, tasks, approved forms and hours.',
  address: 'API address: {{url}}',
  keys: 'API keys',
  create: 'New API key',
  confirmCreate: 'Create key',
  systemName: 'Name of the system',
  copy: 'Copy key',
  copied: 'Key copied',
  lastUsed: 'Last used: {{time}}',
  neverUsed: 'Never used',
  suspended: 'Creator is not an admin',
  revoked: 'Revoked',
  shownOnce: {
    title: 'Copy this key now',
    message: 'It won’t be shown again. Keep it as safe as a password.',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke the key for {{name}}?',
    message: 'That system loses access at once. Its tasks stay.',
  },
};
