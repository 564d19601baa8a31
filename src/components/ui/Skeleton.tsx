import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';

import { radii, usePalette } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

const SPINNER_DELAY_MS = 2000;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export const SkeletonBlock = ({ width, height, radius = radii.input }: SkeletonBlockProps) => (
  <View
    style={{ width, height, borderRadius: radius, backgroundColor: usePalette().tones.gray.tint }}
  />
);

export const RowSkeleton = ({ rowCount = 5 }: { rowCount?: number }) =>
  Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={{ opacity: 1 - index * 0.15 }}>
      <Row>
        <SkeletonBlock width={44} height={44} />
        <Column fill gap="sm">
          <SkeletonBlock width="75%" height={14} />
          <SkeletonBlock width="45%" height={11} />
        </Column>
        <SkeletonBlock width={56} height={22} />
      </Row>
    </Card>
  ));

export const DetailSkeleton = () => (
  <>
    <RowSkeleton rowCount={1} />
    <Card>
      <SkeletonBlock width="90%" height={14} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock height={140} />
    </Card>
  </>
);

/** Shows a skeleton, and adds a spinner when the call is slow. */
export const LoadingState = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {isSlow && <ActivityIndicator color={palette.primary} />}
      {children}
    </Column>
  );
};
