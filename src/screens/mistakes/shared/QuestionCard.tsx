import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagBadge } from '@/components/mistakes/TagBadge';
import { Card, Column, Divider, IconButton, Row, SubjectBadge } from '@/components/ui';
import { resolveTags } from '@/domain/mistake';
import { useTags } from '@/hooks/useTags';
import type { Mistake } from '@/services/mistakes/mistakes';

import { CropImage, type CropVersion } from './CropImage';

interface QuestionCardProps {
  mistake: Mistake;
  /** Null hides the question, for a blank that is pending. */
  version: CropVersion | null;
  /** Content under the question. */
  children: ReactNode;
}

export function QuestionCard({ mistake, version, children }: QuestionCardProps) {
  const { t } = useTranslation('mistakes');
  const navigation = useNavigation();
  const tags = resolveTags(mistake.tagIds, useTags());
  return (
    <Card padding={12} paddingTop={2}>
      <Row gap={4} minHeight={44}>
        <Row wrap flex={1} gap={6} paddingX={2} paddingY={8}>
          <SubjectBadge subject={mistake.subject} />
          {tags.map((tag) => (
            <TagBadge key={tag.id} tag={tag} />
          ))}
        </Row>
        {version && (
          <IconButton
            icon="maximize-2"
            variant="plain"
            label={t('detail.enlarge')}
            onPress={() => navigation.navigate('MistakeViewer', { mistakeId: mistake.id, version })}
            style={{ marginRight: -8 }}
          />
        )}
      </Row>
      <Column gap={12}>
        {version && <CropImage mistake={mistake} version={version} minAspectRatio={0.8} />}
        <Divider />
        <Column paddingX={4} gap={10}>
          {children}
        </Column>
      </Column>
    </Card>
  );
}
