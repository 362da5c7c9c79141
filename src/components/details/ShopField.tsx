import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_SHOP_LENGTH } from '../../domain/sticker';
import { listShops } from '../../domain/suggestions';
import { DetailRow } from './DetailRow';
import { InlineInput } from './InlineInput';
import { Suggestions } from './Suggestions';

interface ShopFieldProps {
  value: string;
  /** The text may exceed `MAX_SHOP_LENGTH`; see `InlineInput`. */
  onChange: (shop: string) => void;
}

export function ShopField({ value, onChange }: ShopFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const suggestions = (
    <Suggestions
      listTerms={listShops}
      typedText={value}
      excludedTexts={[value]}
      icon={ClockCounterClockwiseIcon}
      onPick={(shop) => {
        onChange(shop);
        Keyboard.dismiss();
      }}
    />
  );
  return (
    <DetailRow
      icon={StorefrontIcon}
      label={t('library.fields.shop')}
      footer={isFocused && suggestions}
    >
      <InlineInput
        label={t('library.fields.shop')}
        placeholder={t('library.fields.shopPlaceholder')}
        value={value}
        maxCharacterCount={MAX_SHOP_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </DetailRow>
  );
}
