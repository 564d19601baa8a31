import type { FormTemplateDetail } from '@/services/api/generated/types.gen';

export type FormRouteParams = {
  FormList: undefined;
  FormBuilder: { template: FormTemplateDetail } | undefined;
  FormFill: { templateId: string };
  FormResponses: { templateId: string };
  FormResponse: { responseId: string };
};
