import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useExternalPages } from '../../components/useExternalPages';
import { useProduct } from '../../queries/useBilling';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';
import { CONSTRAINED_FONT_SCALE } from '../../ui/typography';
import { useTheme } from '../../ui/useTheme';
import { StoreNoticeLine } from './StoreNoticeLine';
import { useStoreActions } from './useStoreActions';

export function PurchaseFooter() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { legalPages } = useExternalPages();
  const product = useProduct();
  const { runAction, notice, clearNotice, isPurchasing, isRestoring } = useStoreActions();
  const visibleNotice = notice ?? (product.isError ? ({ status: 'unavailable' } as const) : null);

  function reloadProduct(): void {
    clearNotice();
    void product.refetch();
  }

  return (
    <>
      <View style={styles.status}>
        {visibleNotice && <StoreNoticeLine notice={visibleNotice} />}
        {product.isPending && (
          <ActivityIndicator color={colors.accent} aria-label={t('paywall.loadingPrice')} />
        )}
        {product.data && <Price displayPrice={product.data.displayPrice} />}
      </View>
      {product.isError ? (
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          icon={ArrowClockwiseIcon}
          onPress={reloadProduct}
        />
      ) : (
        <Button
          label={t('paywall.subscribe')}
          isDisabled={product.isPending || isRestoring}
          isBusy={isPurchasing}
          onPress={() => runAction('purchase')}
        />
      )}
      <View style={styles.links}>
        <TextButton
          label={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
          isDisabled={isPurchasing || isRestoring}
          onPress={() => runAction('restore')}
        />
        {legalPages.map(({ id, openPage }) => (
          <TextButton
            key={id}
            label={t(`paywall.legal.${id}`)}
            variant="chip"
            color="textSecondary"
            onPress={openPage}
          />
        ))}
      </View>
    </>
  );
}

function Price({ displayPrice }: { displayPrice: string }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text variant="heading" isCentered maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {t('paywall.monthlyPrice', { displayPrice })}
      </Text>
      <Text
        variant="footnote"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {t('paywall.renewal')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height is that of `Price`, so that nothing moves when it has loaded.
  status: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
  },
});
