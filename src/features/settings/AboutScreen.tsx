import { Image } from 'expo-image';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import logo from '../../../assets/illustrations/logo.png';
import { useExternalPages } from '../../components/useExternalPages';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/useBottomInset';
import { ExternalLinkIcon } from './ExternalLinkIcon';
import { PrivacySummary } from './PrivacySummary';
import { SectionHeading } from './SectionHeading';

const PAGE_ICONS = { terms: FileTextIcon, privacy: ShieldCheckIcon };

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const { legalPages } = useExternalPages();
  const paddingBottom = useBottomInset();
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollView contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}>
        <View style={styles.identity}>
          <Image source={logo} alt="" style={styles.logo} />
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('settings.version', { version: appInfo.version })}
          </Text>
        </View>
        <SectionHeading title={t('settings.about.privacy')} />
        <PrivacySummary />
        <SectionHeading title={t('settings.about.legal')} />
        {legalPages.map(({ id, openPage }) => (
          <ListRow
            key={id}
            icon={PAGE_ICONS[id]}
            title={t(`settings.about.pages.${id}`)}
            trailing={<ExternalLinkIcon />}
            onPress={openPage}
          />
        ))}
        <ListRow
          icon={CertificateIcon}
          title={t('settings.licences.title')}
          hasSeparator={false}
          onPress={() => navigation.navigate('Licences')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  logo: { width: 104, height: 104, transform: [{ rotate: '-8deg' }] },
});
