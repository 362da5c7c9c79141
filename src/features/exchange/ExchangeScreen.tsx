import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import envelope from '../../../assets/illustrations/exchange-envelope.png';
import { useOpenCapture } from '../../components/useOpenCapture';
import type { RootNavigation } from '../../navigation/routes';
import { useStickers } from '../../queries/useStickers';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { createThemedStyles } from '../../ui/useTheme';
import { StickerSender } from './StickerSender';

export function ExchangeScreen() {
  const { t } = useTranslation();
  const { incomingFiles } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const { showError } = useErrorToast();
  const paddingBottom = useTabBarClearance();
  const openCapture = useOpenCapture();
  const { data: stickers, error } = useStickers();
  if (error) throw error;

  const [pickFile] = useExclusiveAction(async () => {
    const fileUri = await incomingFiles
      .pickFile()
      .catch(() => showError(t('exchange.failure.unreadable.title')));
    if (fileUri) navigation.navigate('ImportPreview', { fileUri });
  });

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Exchange')} badge={<BetaBadge />}>
        <Button
          isCompact
          variant="secondary"
          icon={TrayArrowDownIcon}
          label={t('exchange.open')}
          onPress={pickFile}
        />
      </TabHeader>
      {stickers === undefined && <LoadingState />}
      {stickers?.length === 0 && (
        <EmptyState
          illustration={envelope}
          title={t('exchange.headline')}
          message={t('exchange.empty.message')}
          paddingBottom={paddingBottom}
        >
          <Button icon={CameraIcon} label={t('exchange.empty.action')} onPress={openCapture} />
        </EmptyState>
      )}
      {stickers !== undefined && stickers.length > 0 && <StickerSender stickers={stickers} />}
    </Screen>
  );
}

function BetaBadge() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().badge}>
      <Text variant="tab" color="accent">
        {t('exchange.beta')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentSubtle,
  },
}));
