import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { STICKER_SORT_ORDERS, type StickerSortOrder } from '../../domain/stickerSort';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SelectionMark } from '../../ui/SelectionMark';
import { Sheet } from '../../ui/Sheet';

const ORDER_ICONS = { newest: ClockIcon, acquiredOn: CalendarBlankIcon, name: TextAaIcon };

interface SortButtonProps {
  value: StickerSortOrder;
  onChange: (sortOrder: StickerSortOrder) => void;
}

export function SortButton({ value, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isDefaultOrder = value === 'newest';
  return (
    <>
      <IconButton
        label={t('library.sort.label', { order: t(`library.sort.${value}`) })}
        icon={ArrowsDownUpIcon}
        fill={isDefaultOrder ? 'fill' : 'accentSubtle'}
        color={isDefaultOrder ? 'text' : 'accent'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet isOpen={isOpen} title={t('library.sort.title')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {STICKER_SORT_ORDERS.map((sortOrder, index) => (
            <ListRow
              key={sortOrder}
              title={t(`library.sort.${sortOrder}`)}
              icon={ORDER_ICONS[sortOrder]}
              isSelected={sortOrder === value}
              trailing={<SelectionMark isSelected={sortOrder === value} />}
              hasSeparator={index < STICKER_SORT_ORDERS.length - 1}
              onPress={() => {
                onChange(sortOrder);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
