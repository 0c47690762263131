import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ProgressBar,
  Row,
  StatusBanner,
  Text,
  type IconName,
} from '@/components/ui';
import type { OutputChannel } from '@/platform/output';
import { spacing } from '@/theme';

import type { ExportController } from './useExport';

/** The height of two rows of buttons, so that the sheet keeps its size during an export. */
const ACTIONS_HEIGHT = 118;

const CHANNEL_ICONS: Record<OutputChannel, IconName> = {
  share: 'share-2',
  email: 'mail',
  print: 'printer',
  save: 'download',
};

function ExportProgress({ fraction, onCancel }: { fraction: number; onCancel: () => void }) {
  const { t } = useTranslation(['exporting', 'common']);
  return (
    <Column minHeight={ACTIONS_HEIGHT} gap={spacing.betweenButtons} justify="space-between">
      <Column gap={8} paddingTop={6}>
        <Row justify="space-between">
          <Text variant="strong">{t('preparing')}</Text>
          <Text variant="label" color="primaryText">{`${Math.round(fraction * 100)}%`}</Text>
        </Row>
        <ProgressBar label={t('preparing')} value={fraction} />
      </Column>
      <Button variant="neutral" label={t('common:cancel')} onPress={onCancel} />
    </Column>
  );
}

interface ExportActionsProps {
  controller: ExportController;
  /** What the share button says that it shares. */
  fileType: 'pdf' | 'jpg' | 'zip' | 'word';
  canPrint: boolean;
  primaryChannel?: 'share' | 'print';
  disabled?: boolean;
}

/** The buttons that send an export, or its progress, under the result of the last attempt. */
export function ExportActions({
  controller: { state, errorMessage, start, cancel },
  fileType,
  canPrint,
  primaryChannel = 'share',
  disabled,
}: ExportActionsProps) {
  const { t } = useTranslation('exporting');
  if (state.status === 'running') {
    return <ExportProgress fraction={state.fraction} onCancel={cancel} />;
  }

  const labels = {
    share: t(`share.${fileType}`),
    email: t('email'),
    print: t('print'),
    save: t('savePdf'),
  };
  const channels: OutputChannel[] = canPrint ? ['print', 'share', 'email'] : ['share', 'email'];
  const offersSave = canPrint && state.status === 'notPrinted';
  const mainChannel = offersSave ? 'save' : primaryChannel;
  const otherChannels = channels.filter((channel) => channel !== mainChannel).slice(0, 2);
  const getButtonProps = (channel: OutputChannel) => ({
    icon: CHANNEL_ICONS[channel],
    label: labels[channel],
    disabled,
    onPress: () => start(channel),
  });

  return (
    <Column gap={spacing.betweenButtons}>
      {errorMessage !== null && (
        <StatusBanner tone="danger" title={t('error.title')} message={errorMessage} />
      )}
      {offersSave && (
        <StatusBanner
          tone="info"
          icon="printer"
          title={t('printFallback.title')}
          message={t('printFallback.message')}
        />
      )}
      <Row gap={spacing.betweenButtons} align="stretch">
        {otherChannels.map((channel) => (
          <Button key={channel} flex={1} variant="neutral" {...getButtonProps(channel)} />
        ))}
      </Row>
      <Button {...getButtonProps(mainChannel)} />
    </Column>
  );
}
