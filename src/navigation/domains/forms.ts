import { MODAL_OPTIONS, type DomainNavigation } from '@/navigation/definitions';
import type { FormRouteParams } from '@/routes/forms';
import { FormBuilderScreen } from '@/screens/forms/FormBuilderScreen';
import { FormFillScreen } from '@/screens/forms/FormFillScreen';
import { FormListScreen } from '@/screens/forms/FormListScreen';
import { FormResponseScreen } from '@/screens/forms/FormResponseScreen';
import { FormResponsesScreen } from '@/screens/forms/FormResponsesScreen';

export const formNavigation: DomainNavigation<FormRouteParams> = {
  screens: {
    FormList: { getComponent: () => FormListScreen, path: 'forms' },
    FormBuilder: { getComponent: () => FormBuilderScreen, options: MODAL_OPTIONS },
    FormFill: {
      getComponent: () => FormFillScreen,
      path: 'forms/:templateId',
      // A signature stroke must not start the swipe that leaves the screen.
      options: { ...MODAL_OPTIONS, gestureEnabled: false },
    },
    FormResponses: { getComponent: () => FormResponsesScreen },
    FormResponse: { getComponent: () => FormResponseScreen, path: 'forms/responses/:responseId' },
  },
};
