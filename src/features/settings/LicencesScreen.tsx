import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import licences from '../../../assets/licences.json';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/useBottomInset';
import { SectionHeading } from './SectionHeading';

type Notice = (typeof licences.packages)[number];

/** Shows assets/licences.json, which `npm run licences` generates. */
export function LicencesScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  const sections = [
    { title: t('settings.licences.credits'), data: licences.credits },
    { title: t('settings.licences.packages'), data: licences.packages },
  ];
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('settings.licences.title')} />
      <SectionList
        sections={sections}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        ListHeaderComponent={
          <Text color="textSecondary">{t('settings.licences.introduction')}</Text>
        }
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenNotice(item)} />
        )}
      />
      <Sheet
        isOpen={openNotice !== null}
        title={openNotice?.name}
        closeAction="done"
        onClose={() => setOpenNotice(null)}
      >
        <Text selectable variant="footnote">
          {openNotice?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
