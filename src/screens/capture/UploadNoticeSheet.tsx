import { useTranslation } from 'react-i18next';

import { Button, Column, IconTile, Row, Sheet, Text } from '@/components/ui';

const POINTS = [
  { key: 'purpose', icon: 'upload-cloud' },
  { key: 'deletion', icon: 'clock' },
  { key: 'location', icon: 'shield' },
] as const;

interface UploadNoticeSheetProps {
  visible: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function UploadNoticeSheet({ visible, onAccept, onClose }: UploadNoticeSheetProps) {
  const { t } = useTranslation('scan');
  return (
    <Sheet visible={visible} title={t('uploadNotice.title')} onClose={onClose}>
      <Column gap={14} paddingBottom={6}>
        {POINTS.map(({ key, icon }) => (
          <Row key={key} gap={12}>
            <IconTile icon={icon} />
            <Text flex={1} color="textSecondary">
              {t(`uploadNotice.${key}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <Button label={t('uploadNotice.accept')} onPress={onAccept} />
    </Sheet>
  );
}
