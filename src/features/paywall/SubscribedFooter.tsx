import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExternalPages } from '../../components/useExternalPages';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';

export function SubscribedFooter({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { openSubscriptionManagement } = useExternalPages();
  return (
    <>
      <Button label={t('common.done')} onPress={onDone} style={styles.button} />
      <TextButton label={t('paywall.manage')} onPress={openSubscriptionManagement} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
