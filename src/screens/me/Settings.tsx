import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet, VipBadge } from '@/components/ui';
import { isVip } from '@/domain/vip';
import { useAccount } from '@/hooks/useAccount';
import { useOpenHelpPage } from '@/hooks/useHelpPages';
import { usePreference } from '@/hooks/usePreferences';
import { preferencesStore } from '@/services/preferences';

const LANGUAGES = ['system', 'en', 'zh'] as const;
const APPEARANCES = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;
const HELP_PAGES = [
  { value: 'help', icon: 'help-circle' },
  { value: 'privacy', icon: 'shield' },
  { value: 'terms', icon: 'file-text' },
] as const;

function SubscriptionRow() {
  const { t } = useTranslation(['me', 'vip']);
  const navigation = useNavigation();
  const account = useAccount();
  const plan = isVip(account) ? account?.vipPlan : null;
  return (
    <ListRow
      icon="award"
      title={t('subscription')}
      value={plan ? t(`vip:plans.${plan}`) : undefined}
      trailing={isVip(account) ? undefined : <VipBadge locked={false} label={t('goVip')} />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function Settings() {
  const { t } = useTranslation(['me', 'account']);
  const language = usePreference('language');
  const appearance = usePreference('appearance');
  const openHelpPage = useOpenHelpPage();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'help' | null>(null);
  const version = Constants.expoConfig?.version;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <ListGroup>
        <SubscriptionRow />
        <ListRow
          icon="globe"
          title={t('language')}
          value={t(`languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="moon"
          title={t('appearance')}
          value={t(`appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow icon="help-circle" title={t('help')} onPress={() => setOpenSheet('help')} />
      </ListGroup>
      <OptionSheet
        visible={openSheet === 'language'}
        title={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onSelect={(value) => preferencesStore.setState({ language: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'appearance'}
        title={t('appearance')}
        options={APPEARANCES.map((option) => ({
          ...option,
          label: t(`appearances.${option.value}`),
        }))}
        value={appearance}
        onSelect={(value) => preferencesStore.setState({ appearance: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'help'}
        title={t('help')}
        subtitle={version && t('version', { version })}
        options={HELP_PAGES.map((option) => ({
          ...option,
          label: t(`account:help.${option.value}`),
        }))}
        onSelect={openHelpPage}
        onClose={closeSheet}
      />
    </>
  );
}
