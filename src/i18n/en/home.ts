export const home = {
  greeting: 'Hello {{name}}',
  switchOrganisation: '{{name}}. Switch organisation',
  today: 'Today',
  waitingJoiners_one: '{{count}} person is waiting to join',
  waitingJoiners_other: '{{count}} people are waiting to join',
  emptyAgenda: {
    title: 'Nothing due today',
    message: 'New work and events will show here',
  },
  agenda: {
    assignment: 'Due {{time}}',
    grading: '{{total}} to mark',
  },
  tiles: {
    classes: 'Classes',
    people: 'People',
  },
};
