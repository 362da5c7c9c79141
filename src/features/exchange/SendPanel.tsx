import { Image } from 'expo-image';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import envelope from '../../../assets/illustrations/exchange-envelope.png';
import { useSettings } from '../../queries/useSettings';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface SendPanelProps {
  selectedCount: number;
  isSending: boolean;
  onSend: () => void;
}

export function SendPanel({ selectedCount, isSending, onSend }: SendPanelProps) {
  const { t } = useTranslation();
  const { exchangeIncludesDetails } = useSettings();
  return (
    <View style={styles.panel}>
      <Image source={envelope} alt="" contentFit="contain" style={styles.illustration} />
      <View style={styles.texts}>
        <Text variant="heading">{t('exchange.headline')}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(exchangeIncludesDetails ? 'exchange.sendsDetails' : 'exchange.sendsNameOnly')}
        </Text>
        <Button
          isCompact
          icon={PaperPlaneTiltIcon}
          label={
            selectedCount > 0 ? t('exchange.sendCount', { selectedCount }) : t('exchange.send')
          }
          isDisabled={selectedCount === 0}
          isBusy={isSending}
          onPress={onSend}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
  },
  illustration: { width: '50%', aspectRatio: 1.06 },
  texts: { flex: 1, gap: 6 },
  button: { marginTop: spacing.xs },
});
