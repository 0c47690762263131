import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  Button,
  ChipRow,
  Column,
  Icon,
  IconButton,
  Row,
  SubjectPicker,
  Text,
  Touchable,
} from '@/components/ui';
import type { MistakeDetails } from '@/domain/mistake';
import type { QuestionBoxAction, QuestionBoxState } from '@/domain/questionBoxes';
import { suggestRegion } from '@/domain/questionRegion';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, useScreenMargin } from '@/theme';

import { TagChips, TextFields } from '../shared/DetailFields';

interface BoxPanelProps {
  state: QuestionBoxState;
  dispatch: (action: QuestionBoxAction) => void;
}

function DrawingHint({ state: { boxes, pageIndex }, dispatch }: BoxPanelProps) {
  const { t } = useTranslation('mistakes');
  const regions = boxes.filter((box) => box.pageIndex === pageIndex).map(({ region }) => region);
  return (
    <Row gap={12}>
      <Text variant="caption" color="textSecondary" flex={1}>
        {t(regions.length === 0 ? 'crop.zoomHint' : 'crop.editHint')}
      </Text>
      <Button
        size="small"
        variant="tonal"
        icon="plus"
        label={t('crop.addBox')}
        onPress={() => dispatch({ type: 'add', region: suggestRegion(regions) })}
      />
    </Row>
  );
}

/** The form of the selected box, or a hint while none is selected. */
export function BoxPanel({ state, dispatch }: BoxPanelProps) {
  const { t } = useTranslation('mistakes');
  const screenMargin = useScreenMargin();
  const index = state.boxes.findIndex(({ id }) => id === state.selectedId);
  const box = state.boxes[index];
  if (!box) return <DrawingHint state={state} dispatch={dispatch} />;

  const { id, details } = box;
  const editBox = (changes: Partial<MistakeDetails>) => dispatch({ type: 'edit', id, changes });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -screenMargin }}
      contentContainerStyle={{ gap: 4, paddingHorizontal: screenMargin }}
    >
      <Row gap={8}>
        <Touchable
          direction="row"
          align="center"
          gap={4}
          minHeight={MIN_TOUCH_SIZE}
          accessibilityHint={t('crop.closeForm')}
          onPress={() => dispatch({ type: 'select', id: null })}
        >
          <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('crop.boxOfTotal', { number: index + 1, total: state.boxes.length })}
          </Text>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
        <Row flex={1} justify="flex-end">
          <SubjectPicker value={details.subject} onChange={(subject) => editBox({ subject })} />
        </Row>
        <IconButton
          icon="trash-2"
          label={t('crop.deleteBox')}
          onPress={() => dispatch({ type: 'delete', id })}
        />
      </Row>
      <ChipRow bleed>
        <TagChips details={details} onChange={editBox} />
      </ChipRow>
      <Column gap={8}>
        <TextFields compact details={details} onChange={editBox} />
      </Column>
    </ScrollView>
  );
}
