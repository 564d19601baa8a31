import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/app/useServices';
import { findUnsettledAttempt } from '@/services/exams/attemptStorage';
import { endAttempt } from '@/services/exams/attemptSync';
import { showToast } from '@/store/feedback';
import { radii, spacing, usePalette, type Tone } from '@/theme';
import { formatDuration } from '@/utils/durations';
import { getRemainingSeconds } from '@/utils/examClock';
import { playLightHaptic } from '@/utils/haptics';

// Shorter than a second, so that the display never skips one.
const TICK_INTERVAL_MS = 250;
const WARNINGS: { minutes: number; tone: Tone }[] = [
  { minutes: 1, tone: 'red' },
  { minutes: 5, tone: 'amber' },
];

const readRemainingSeconds = (attemptId: string) => {
  const attempt = findUnsettledAttempt(attemptId);
  return attempt ? getRemainingSeconds(attempt.clock, attempt.deadlineMs) : 0;
};

/** Holds the ticking state itself, so that a tick renders nothing else. Submits at zero. */
export const ExamTimer = ({ attemptId }: { attemptId: string }) => {
  const { t } = useTranslation('exams');
  const adapters = useAdapters();
  const { tones } = usePalette();
  const [seconds, setSeconds] = useState(() => readRemainingSeconds(attemptId));
  const warning = WARNINGS.find(({ minutes }) => seconds <= minutes * 60);
  const announcedWarning = useRef(warning);
  const tone = warning?.tone ?? 'blue';
  const time = formatDuration(seconds);

  useEffect(() => {
    const timer = setInterval(() => setSeconds(readRemainingSeconds(attemptId)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [attemptId]);

  useEffect(() => {
    if (seconds === 0) {
      void endAttempt(adapters, attemptId, 'timeout');
    } else if (warning && warning !== announcedWarning.current) {
      playLightHaptic();
      showToast({
        kind: 'warning',
        message: t('sitting.timeWarning', { count: Math.ceil(seconds / 60) }),
      });
    }
    announcedWarning.current = warning;
  }, [adapters, attemptId, seconds, t, warning]);

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('sitting.timeLeft', { time })}
      gap="xs"
      style={[styles.pill, { backgroundColor: tones[tone].tint }]}
    >
      <Icon source={Timer} color={tone} size={18} />
      <Text variant="header" color={tone} style={styles.digits}>
        {time}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 40, paddingHorizontal: spacing.gap, borderRadius: radii.pill },
  digits: { minWidth: 50, fontVariant: ['tabular-nums'] },
});
