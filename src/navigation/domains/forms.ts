import type { DomainNavigation } from '@/navigation/definitions';
import type { FormRouteParams } from '@/routes/forms';

export const formNavigation: DomainNavigation<FormRouteParams> = { screens: {} };
