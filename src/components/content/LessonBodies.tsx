import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEARNING_AREA_STYLES } from '@/components/curriculum/learningAreas';
import { PracticeHistory } from '@/components/exams/sitting/PracticeHistory';
import { SittingRules } from '@/components/exams/sitting/SittingRules';
import { RichTextView } from '@/components/richText/RichTextView';
import {
  Banner,
  Card,
  Chip,
  Column,
  EmptyState,
  Gradient,
  Icon,
  OptionSheet,
  RemoteImage,
  Row,
  ScrollContent,
  Text,
} from '@/components/ui';
import type { ProgressReporter } from '@/hooks/content/useProgressReporter';
import type { LessonContent, LessonDetail } from '@/services/api/generated/types.gen';
import { READING_FONT_SIZES, useReadingSize } from '@/store/readingSize';
import { radii, spacing } from '@/theme';

import { ArticleScrollView } from './ArticleScrollView';
import { LessonAppendix } from './LessonAppendix';
import { LessonDownloadChip } from './LessonDownloadChip';
import { LessonHeading } from './LessonHeading';
import { LessonVideoPlayer } from './LessonVideoPlayer';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export interface LessonBodyProps {
  lesson: LessonDetail;
  content: LessonContent;
  localUris?: Record<string, string>;
  reporter: ProgressReporter;
}

const EditorOnlyBanner = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation('content');
  return !lesson.isAvailable && <Banner tone="amber" icon={EyeOff} title={t('editorOnly')} />;
};

const BodyCard = ({ content, localUris }: LessonBodyProps) => {
  const fontSize = READING_FONT_SIZES[useReadingSize().size];

  return (
    content.body.blocks.length > 0 && (
      <Card>
        <RichTextView content={content.body} fontSize={fontSize} localImageUris={localUris} />
      </Card>
    )
  );
};

/** The learning area's artwork shows while `url` loads, and offline when it is not cached. */
const ArticleCover = ({ lesson, url }: { lesson: LessonDetail; url: string }) => {
  const { tone, icon } = LEARNING_AREA_STYLES[lesson.learningArea];

  return (
    <Gradient aria-hidden tone={tone} hasRings style={styles.cover}>
      <Icon source={icon} color="onGradient" size={48} />
      <RemoteImage url={url} style={StyleSheet.absoluteFill} />
    </Gradient>
  );
};

export const ArticleBody = (props: LessonBodyProps) => {
  const { lesson, content, reporter } = props;

  return (
    <ArticleScrollView
      initialFraction={lesson.isFinished ? 0 : lesson.progressFraction}
      onPositionChange={reporter.reportPosition}
      article={
        <>
          <EditorOnlyBanner lesson={lesson} />
          {!!content.coverUrl && <ArticleCover lesson={lesson} url={content.coverUrl} />}
          <LessonHeading lesson={lesson} />
          <Row>{lesson.isAvailable && <LessonDownloadChip lesson={lesson} />}</Row>
          <BodyCard {...props} />
        </>
      }
      appendix={<LessonAppendix lesson={lesson} />}
    />
  );
};

export const VideoBody = (props: LessonBodyProps) => {
  const { lesson, content, localUris, reporter } = props;
  const { t } = useTranslation('content');
  const [playbackRate, setPlaybackRate] = useState(1);
  const [isChoosingRate, setIsChoosingRate] = useState(false);

  return (
    <>
      {content.video && (
        <LessonVideoPlayer
          lesson={lesson}
          video={content.video}
          localUri={localUris?.[content.video.fileId]}
          playbackRate={playbackRate}
          reporter={reporter}
        />
      )}
      <ScrollContent>
        <EditorOnlyBanner lesson={lesson} />
        <LessonHeading lesson={lesson} />
        <Row gap="sm" wrap>
          <Chip
            icon={Gauge}
            label={`${t('video.speed')} ${playbackRate}×`}
            onPress={() => setIsChoosingRate(true)}
          />
          {lesson.isAvailable && <LessonDownloadChip lesson={lesson} />}
        </Row>
        <BodyCard {...props} />
        <LessonAppendix lesson={lesson} />
      </ScrollContent>
      <OptionSheet
        title={t('video.speed')}
        isOpen={isChoosingRate}
        onClose={() => setIsChoosingRate(false)}
        options={PLAYBACK_RATES.map(rate => ({ value: rate, label: `${rate}×` }))}
        value={playbackRate}
        onChange={setPlaybackRate}
      />
    </>
  );
};

export const PastExamBody = ({ lesson }: LessonBodyProps) => {
  const { t } = useTranslation('content');
  const figures = [
    { value: lesson.questionCount, label: t('pastExam.questions') },
    { value: lesson.durationMin ?? 0, label: t('pastExam.minutes') },
  ];

  return (
    <ScrollContent>
      <EditorOnlyBanner lesson={lesson} />
      <LessonHeading lesson={lesson} />
      <Gradient tone={LEARNING_AREA_STYLES[lesson.learningArea].tone} hasRings style={styles.hero}>
        {figures.map(({ value, label }) => (
          <Column key={label} fill gap="none">
            <Text variant="display" color="onGradient">
              {value}
            </Text>
            <Text color="onGradient">{label}</Text>
          </Column>
        ))}
      </Gradient>
      <PracticeHistory itemId={lesson.id} />
      <SittingRules />
      <LessonAppendix lesson={lesson} />
    </ScrollContent>
  );
};

export const WithdrawnBody = ({ lesson }: { lesson: LessonDetail }) => {
  const { t } = useTranslation('content');

  return (
    <ScrollContent>
      <LessonHeading lesson={lesson} />
      <EmptyState
        icon={EyeOff}
        tone="gray"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
      <LessonAppendix lesson={lesson} />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  hero: { flexDirection: 'row', padding: spacing.gutter, borderRadius: radii.card },
});
