export const approvals = {
  title: 'Approvals',
  approve: 'Approve',
  reject: 'Reject',
  filters: { task: 'Tasks', form: 'Forms', correction: 'Time corrections' },
  kinds: { task: 'Task', form: 'Form', correction: 'Time' },
  empty: {
    title: 'Nothing is waiting for you',
    message: 'Submitted tasks, forms and time corrections appear here.',
  },
};
