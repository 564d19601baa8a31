import { classRoster, mathsClass, TEACHER_ROLE } from './fixtures/classes';
import { renderScreen } from './renderScreen';

/** Renders a screen of `mathsClass` for its teacher. */
export const renderClassScreen = (Screen, routes = {}, params = {}) =>
  renderScreen(Screen, {
    organisation: TEACHER_ROLE,
    params: { classId: mathsClass.id, ...params },
    routes: {
      'GET /classes/:classId': mathsClass,
      'GET /classes/:classId/members': classRoster,
      ...routes,
    },
  });
