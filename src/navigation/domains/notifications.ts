import type { DomainNavigation } from '@/navigation/definitions';
import type { NotificationRouteParams } from '@/routes/notifications';

export const notificationNavigation: DomainNavigation<NotificationRouteParams> = { screens: {} };
