import House from 'lucide-react-native/icons/house';

import type { DomainNavigation } from '@/navigation/definitions';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { HOME_PATH } from '@/store/pendingLink';

export const homeNavigation: DomainNavigation = {
  screens: {},
  tabs: {
    Home: {
      getComponent: () => HomeScreen,
      path: HOME_PATH,
      icon: House,
      stages: ['waiting', 'active'],
    },
  },
};
