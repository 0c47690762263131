import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { motion, spacing } from '@/theme';

import { Column, type BoxProps } from './Box';

/** A placeholder in the shape of loading content. A fast load ends before it becomes visible. */
export function Skeleton(props: BoxProps) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), motion.skeletonDelay);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column radius="card" background={isVisible ? 'surfaceMuted' : 'transparent'} {...props} />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 4, rowHeight = 70 }: SkeletonListProps) {
  const { t } = useTranslation('common');
  return (
    <Column accessible aria-busy aria-label={t('loading')} gap={spacing.betweenCards}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </Column>
  );
}
