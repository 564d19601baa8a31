import type { DomainNavigation } from '@/navigation/definitions';
import type { ChatRouteParams } from '@/routes/chat';

export const chatNavigation: DomainNavigation<ChatRouteParams> = { screens: {} };
