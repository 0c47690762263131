import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaretScroll } from '@/components/keyboard/useCaretScroll';
import {
  BottomPanel,
  Button,
  Card,
  Column,
  FieldError,
  FieldLabel,
  GradientHeader,
  Row,
  Screen,
  ScrollBody,
  SubjectPicker,
} from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { MistakeDetails } from '@/domain/mistake';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/navigation/routes';
import { updateMistakeDetails, type Mistake } from '@/services/mistakes/mistakes';
import { spacing } from '@/theme';

import { CropImage } from './shared/CropImage';
import { TagChips, TextFields } from './shared/DetailFields';
import { MistakeLoader } from './shared/MistakeLoader';

function MistakeForm({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation(['mistakes', 'common']);
  const navigation = useNavigation();
  const { scrollRef, contentRef, scrollHandlers, followCaret } = useCaretScroll();
  const [changes, setChanges] = useState<Partial<MistakeDetails>>({});
  const savedDetails: MistakeDetails = {
    subject: mistake.subject,
    tagIds: mistake.tagIds,
    answerText: mistake.answerText ?? '',
    note: mistake.note ?? '',
  };
  const details = { ...savedDetails, ...changes };
  const hasChanges = JSON.stringify(details) !== JSON.stringify(savedDetails);
  const editDetails = (edit: Partial<MistakeDetails>) =>
    setChanges((current) => ({ ...current, ...edit }));

  const save = useLocalMutation((storage) => updateMistakeDetails(storage, mistake.id, details));
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [navigation, save.isSuccess]);

  return (
    <Screen>
      <GradientHeader title={t('edit.title')} onClose={navigation.goBack} />
      <ScrollBody ref={scrollRef} scrollEventThrottle={16} {...scrollHandlers}>
        <Column ref={contentRef} collapsable={false} gap={spacing.betweenCards}>
          <Card padding={10}>
            <CropImage mistake={mistake} version="answered" minAspectRatio={2.6} />
          </Card>
          <Card gap={12}>
            <Column gap={6}>
              <FieldLabel>{t('common:subject')}</FieldLabel>
              <SubjectPicker
                value={details.subject}
                onChange={(subject) => editDetails({ subject })}
              />
            </Column>
            <Column gap={2}>
              <FieldLabel>{t('tags.title')}</FieldLabel>
              <Row wrap style={{ columnGap: 8 }}>
                <TagChips details={details} onChange={editDetails} />
              </Row>
            </Column>
            <TextFields
              details={details}
              onChange={editDetails}
              onFieldFocus={(viewRef) => followCaret(viewRef, 1)}
            />
          </Card>
        </Column>
      </ScrollBody>
      <BottomPanel>
        {save.isError && <FieldError message={t('common:saveFailed')} />}
        <Button
          icon="check"
          label={t('common:save')}
          busy={save.isPending || save.isSuccess}
          onPress={() => save.mutate()}
        />
      </BottomPanel>
      <UnsavedChangesGuard
        hasChanges={hasChanges && !save.isSuccess}
        title={t('edit.discardTitle')}
        message={t('edit.discardMessage')}
      />
    </Screen>
  );
}

export function EditMistakeScreen({ route }: ScreenProps<'EditMistake'>) {
  return (
    <MistakeLoader mistakeId={route.params.mistakeId}>
      {(mistake) => <MistakeForm mistake={mistake} />}
    </MistakeLoader>
  );
}
