import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toCalendarDate } from '../../domain/calendar';
import { formatDate } from '../../i18n/formatting';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Calendar } from './Calendar';
import { DetailRow } from './DetailRow';

interface DateFieldProps {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ value, onChange }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('library.fields.acquiredOn');
  const text = value ? formatDate(value, i18n.language) : t('library.fields.datePlaceholder');

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function pickDate(date: string | null) {
    onChange(date);
    setIsPickerOpen(false);
  }

  return (
    <DetailRow icon={CalendarBlankIcon} label={label}>
      <Touchable label={`${label}, ${text}`} onPress={openPicker} style={styles.value}>
        <Text color={value ? 'text' : 'textSecondary'}>{text}</Text>
      </Touchable>
      <Sheet
        isOpen={isPickerOpen}
        title={t('library.calendar.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <Calendar selectedDate={value} onPick={pickDate} />
        <View style={styles.buttons}>
          {value !== null && (
            <Button
              variant="secondary"
              label={t('library.calendar.clear')}
              onPress={() => pickDate(null)}
              style={styles.button}
            />
          )}
          <Button
            label={t('library.calendar.today')}
            onPress={() => pickDate(toCalendarDate(new Date()))}
            style={styles.button}
          />
        </View>
      </Sheet>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  value: { justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '40%' },
});
