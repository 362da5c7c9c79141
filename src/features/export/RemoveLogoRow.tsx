import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import proSeal from '../../../assets/illustrations/pro-seal.png';
import type { RootNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { createThemedStyles } from '../../ui/useTheme';

export function RemoveLogoRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  return (
    <View style={styles.separator}>
      <ListRow
        leading={<Image source={proSeal} alt="" style={styles.seal} />}
        title={t('boardExport.removeLogo')}
        subtitle={t('boardExport.includedWithPro')}
        onPress={() => navigation.navigate('Paywall', { reason: 'exportLogo' })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  seal: { width: 64, height: 64, margin: -6 },
}));
