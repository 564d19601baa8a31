import type { DomainNavigation } from '@/navigation/definitions';
import type { CardRouteParams } from '@/routes/cards';

export const cardNavigation: DomainNavigation<CardRouteParams> = { screens: {} };
