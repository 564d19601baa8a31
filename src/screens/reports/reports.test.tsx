import { onlineManager } from '@tanstack/react-query';
import { pressButton } from '@test/actions';
import { createRefusal } from '@test/fakeApi';
import { homeroom, reportCard, reportStudent, term } from '@test/fixtures/gradebook';
import { buildId, buildPage } from '@test/fixtures/organisations';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HomeroomAssessmentsScreen } from './HomeroomAssessmentsScreen';
import { LevelOverviewScreen } from './LevelOverviewScreen';
import { ReportHomeScreen } from './ReportHomeScreen';
import { RoomAssessmentScreen } from './RoomAssessmentScreen';
import { RoomOverviewScreen } from './RoomOverviewScreen';
import { StudentAssessmentScreen } from './StudentAssessmentScreen';
import { StudentReportCardScreen } from './StudentReportCardScreen';

const MASTERY_ROUTE = 'GET /reports/students/:studentId/mastery';
const ROOM_ROUTE = '/reports/terms/:termId/homerooms/:homeroomId';

const overview = {
  term,
  homeroom,
  classes: [],
  students: [
    {
      student: reportStudent,
      gpa: { value: 2.3, isProvisional: false, creditsTaken: 1, creditsEarned: 1 },
      averageScore: null,
      risks: [{ kind: 'missingWork', classNames: ['Maths 4'] }],
    },
  ],
};
const assessment = { ratings: { literacy: 2 }, activities: {}, comment: '' };
const routes = {
  'GET /terms': [],
  'GET /reports/directory': { term, homerooms: [], levels: [], classes: [] },
  'GET /reports/students': buildPage([]),
  'GET /reports/students/:studentId': reportCard,
  [MASTERY_ROUTE]: { terms: [], allTerms: { strands: [], lessons: [] } },
  [`GET ${ROOM_ROUTE}`]: overview,
  [`GET ${ROOM_ROUTE}/assessments`]: {
    term,
    homeroom,
    students: [{ student: reportStudent, assessment, isComplete: false }],
  },
};

const renderStaffScreen = (Screen, params = {}, otherRoutes = {}) =>
  renderScreen(Screen, {
    organisation: { role: 'teacher', permissions: ['teach'] },
    params: { termId: term.id, homeroomId: homeroom.id, ...params },
    routes: { ...routes, ...otherRoutes },
  });

test('a primary student sees both terms and the year’s grade', async () => {
  await renderScreen(ReportHomeScreen, { routes });

  expect(await screen.findByText(/Term 1: 70 · Term 2: 89/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Grade 4')).toBeOnTheScreen();
});

test('an open card shows a result that is published meanwhile', async () => {
  const loadCard = jest.fn(() => reportCard).mockReturnValueOnce({ ...reportCard, terms: [] });
  const { realtime } = await renderScreen(ReportHomeScreen, {
    routes: { ...routes, 'GET /reports/students/:studentId': loadCard },
  });
  await screen.findByText('No results yet');

  act(() => realtime.receiveEvent('notification:new'));

  expect(await screen.findByLabelText('Grade 4')).toBeOnTheScreen();
});

describe('offline', () => {
  afterEach(() => act(async () => onlineManager.setOnline(true)));

  test('a search does not list the students that it has not matched', async () => {
    await renderStaffScreen(
      ReportHomeScreen,
      {},
      { 'GET /reports/students': buildPage([reportStudent]) }
    );
    const input = await screen.findByLabelText('Search by name or student ID');
    await act(async () => onlineManager.setOnline(false));

    fireEvent.changeText(input, 'Somchai');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(reportStudent.displayName)).toBeNull();
  });
});

test('mastery is requested without waiting for the card', async () => {
  const pendingCard = { 'GET /reports/students/:studentId': () => new Promise(() => undefined) };
  const loadMastery = jest.fn(() => routes[MASTERY_ROUTE]);

  await renderScreen(ReportHomeScreen, {
    routes: { ...pendingCard, [MASTERY_ROUTE]: loadMastery },
  });

  await waitFor(() => expect(loadMastery).toHaveBeenCalled());
});

test('the card shows the mastery of the selected term', async () => {
  const strand = { strandCode: 'ค 2', strandTh: '', strandEn: 'Geometry', standing: 'neutral' };
  const buildPeriod = (correctCount, questionCount) => ({
    strands: [{ ...strand, correctCount, questionCount }],
    lessons: [],
  });
  const mastery = {
    terms: [{ termId: reportCard.terms[0].term.id, ...buildPeriod(3, 5) }],
    allTerms: buildPeriod(7, 11),
  };

  await renderScreen(ReportHomeScreen, { routes: { ...routes, [MASTERY_ROUTE]: mastery } });

  expect(await screen.findByText('3/5')).toBeOnTheScreen();
});

test('a teacher without students is offered to create a class', async () => {
  await renderStaffScreen(ReportHomeScreen);

  expect(await screen.findByRole('button', { name: 'Create class' })).toBeOnTheScreen();
});

test('an editor is told that the role has no card', async () => {
  await renderScreen(ReportHomeScreen, { organisation: { role: 'editor' } });

  expect(screen.getByText('No report card for your role')).toBeOnTheScreen();
});

test('markup in a note stays text in the PDF', async () => {
  const { adapters } = await renderStaffScreen(StudentReportCardScreen, {
    studentId: reportStudent.id,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

  await waitFor(() => expect(adapters.printer.sharePdf).toHaveBeenCalled());
  expect(adapters.printer.sharePdf.mock.calls[0][0].html).toContain('&#60;b&#62;x');
});

test('the at-risk tab names the class behind a risk', async () => {
  await renderStaffScreen(RoomOverviewScreen);

  fireEvent.press(await screen.findByRole('tab', { name: 'At risk' }));

  expect(await screen.findByText('Maths 4')).toBeOnTheScreen();
});

test('the level overview averages the GPAs of its rooms, cut to two decimals', async () => {
  const [row] = overview.students;
  const otherRow = {
    ...row,
    student: { ...reportStudent, id: buildId(731) },
    gpa: { ...row.gpa, value: 2.35 },
  };
  const overviews = [overview, { ...overview, students: [otherRow] }];
  await renderStaffScreen(
    LevelOverviewScreen,
    { term, level: 'M2', homeroomIds: [homeroom.id, buildId(730)] },
    { [`GET ${ROOM_ROUTE}`]: () => overviews.shift() }
  );

  expect(await screen.findByText('2.32')).toBeOnTheScreen();
});

test('a room without grades shows its average score', async () => {
  const students = [70, 80.5].map((averageScore, index) => ({
    student: { ...reportStudent, id: buildId(731 + index) },
    gpa: null,
    averageScore,
    risks: [],
  }));

  await renderStaffScreen(
    RoomOverviewScreen,
    {},
    { [`GET ${ROOM_ROUTE}`]: { ...overview, students } }
  );

  expect(await screen.findByText('75.2')).toBeOnTheScreen();
});

test('a partly rated student is marked as started', async () => {
  await renderStaffScreen(HomeroomAssessmentsScreen);

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

test('a student’s form starts from the saved rating', async () => {
  await renderStaffScreen(StudentAssessmentScreen, { studentId: reportStudent.id });

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent('Good');
});

describe('an assessment that a colleague changed', () => {
  const saveOverChangedRating = async () => {
    const refusal = createRefusal(409, 'report_assessment_changed', null, { literacy: '1' });
    const saveAssessment = jest
      .fn(() => new Promise(() => undefined))
      .mockRejectedValueOnce(refusal);
    await renderStaffScreen(
      StudentAssessmentScreen,
      { studentId: reportStudent.id },
      { [`PUT ${ROOM_ROUTE}/assessments/:studentId`]: saveAssessment }
    );
    const [literacy] = await screen.findAllByRole('radio', { name: 'Excellent' });
    fireEvent.press(literacy);
    await pressButton('Save');
    return saveAssessment;
  };

  test('the question shows the colleague’s rating', async () => {
    await saveOverChangedRating();

    expect(await screen.findByText(/Reading, analysis and writing: Pass/)).toBeOnTheScreen();
  });

  test('cancelling keeps the chosen rating', async () => {
    await saveOverChangedRating();

    await pressButton('Cancel');

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent('Excellent');
  });

  test('confirming saves the edit over it', async () => {
    const saveAssessment = await saveOverChangedRating();

    await pressButton('Keep mine');

    await waitFor(() =>
      expect(saveAssessment.mock.lastCall?.[0]).toMatchObject({
        ratings: { literacy: 3 },
        seen: assessment,
        replacesConflicts: true,
      })
    );
  });
});

test('one press rates all eight characteristics', async () => {
  await renderStaffScreen(RoomAssessmentScreen);
  const [, allCharacteristics] = await screen.findAllByRole('radio', { name: 'Excellent' });

  fireEvent.press(allCharacteristics);

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1 + 8);
});
