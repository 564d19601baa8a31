export const content = {
  search: 'Search lessons, exams or indicators',
  standards: 'Curriculum standards',
  finished: 'Finished',
  kinds: { video: 'Video', article: 'Article', pastExam: 'Past exam' },
  minutes_one: '{{count}} min',
  minutes_other: '{{count}} min',
  readingMinutes_one: '{{count}} min read',
  readingMinutes_other: '{{count}} min read',
  questionCount_one: '{{count}} question',
  questionCount_other: '{{count}} questions',
  unavailable: { badge: 'Withdrawn' },
  picker: {
    add: 'Add a lesson',
    title: 'Choose a lesson',
    remove: 'Remove {{title}}',
    empty: 'No lessons match. Try other words, or turn a filter off.',
    showMore: 'Show more',
  },
  errors: {
    lesson_unavailable: 'The publisher has withdrawn this lesson',
    unknown_standard: 'Choose a standard from the list',
  },
};
