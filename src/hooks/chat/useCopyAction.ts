import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/store/feedback';

/** An `ActionSheet` entry that copies `text`, or false when there is none. */
export const useCopyAction = (text: string) => {
  const { t } = useTranslation('chat');
  const copyText = async () => {
    await setStringAsync(text);
    showToast({ kind: 'success', message: t('copied') });
  };

  return text !== '' && { label: t('copy'), icon: Copy, onPress: copyText };
};
