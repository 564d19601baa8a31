export const organisations = {
  inviteCode: 'Invite code',
  shareInvite: 'Share invite code',
  inviteText: 'Join {{name}} on Rabiang with the invite code {{inviteCode}}',
  welcome: {
    title: 'Join or create',
    subtitle: 'Where do you learn or work?',
  },
  join: {
    tab: 'I have a code',
    hint: '8 characters, from your teacher or admin',
    action: 'Join',
  },
  create: {
    tab: 'Create new',
    action: 'Create',
  },
  types: {
    school: 'School',
    work: 'Workplace',
  },
  typeDescriptions: {
    school: 'Classes, exams and report cards',
    work: 'Tasks, check-in and approvals',
  },
  nameLabels: {
    school: 'School name',
    work: 'Workplace name',
  },
  switcher: {
    title: 'Your organisations',
    add: 'Join or create another',
  },
  waiting: {
    title: 'Waiting for approval',
    message: '{{name}} has your request. You’ll get in as soon as it’s approved.',
  },
  joiners: {
    title: 'Join requests',
    approve: 'Approve',
    decline: 'Decline',
    emptyTitle: 'Nobody is waiting',
    emptyMessage: 'Share the invite code to bring people in.',
  },
  errors: {
    invite_code_invalid: 'We couldn’t find that code. Check it and try again.',
    school_login_restricted: 'A school login works only in its own school',
    member_unavailable: 'Someone you chose has left or has a different role',
  },
};
