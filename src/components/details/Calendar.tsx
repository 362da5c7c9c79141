import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { CaretDoubleLeftIcon } from 'phosphor-react-native/src/icons/CaretDoubleLeft';
import { CaretDoubleRightIcon } from 'phosphor-react-native/src/icons/CaretDoubleRight';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCalendarWeeks, toCalendarDate } from '../../domain/calendar';
import { formatDate } from '../../i18n/formatting';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CONSTRAINED_FONT_SCALE } from '../../ui/typography';
import { createThemedStyles } from '../../ui/useTheme';

const PAGE_STEPS = {
  previousYear: { monthCount: -12, icon: CaretDoubleLeftIcon },
  previousMonth: { monthCount: -1, icon: CaretLeftIcon },
  nextMonth: { monthCount: 1, icon: CaretRightIcon },
  nextYear: { monthCount: 12, icon: CaretDoubleRightIcon },
};

interface CalendarProps {
  selectedDate: string | null;
  onPick: (date: string) => void;
}

/** A month of calendar dates (`YYYY-MM-DD`), with every label in the app's language. */
export function Calendar({ selectedDate, onPick }: CalendarProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [today] = useState(() => toCalendarDate(new Date()));
  const [month, setMonth] = useState(() => parseISO(selectedDate ?? today));
  const weeks = listCalendarWeeks(month, i18n.language === 'ja' ? 0 : 1);

  const renderPageButton = (step: keyof typeof PAGE_STEPS) => (
    <IconButton
      label={t(`library.calendar.${step}`)}
      icon={PAGE_STEPS[step].icon}
      fill={null}
      color="accent"
      onPress={() => setMonth(addMonths(month, PAGE_STEPS[step].monthCount))}
    />
  );
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {renderPageButton('previousYear')}
        {renderPageButton('previousMonth')}
        <AnnouncedText
          variant="cardTitle"
          isCentered
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          style={styles.column}
        >
          {formatDate(toCalendarDate(month), i18n.language, { year: 'numeric', month: 'long' })}
        </AnnouncedText>
        {renderPageButton('nextMonth')}
        {renderPageButton('nextYear')}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, i18n.language, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <Day
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              isInMonth={isSameMonth(parseISO(date), month)}
              onPress={() => onPick(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isInMonth: boolean;
  onPress: () => void;
}

function Day({ date, isSelected, isToday, isInMonth, onPress }: DayProps) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const unselectedColor = isInMonth ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      label={formatDate(date, i18n.language)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isInMonth ? 'rowTitle' : 'footnote'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {parseISO(date).getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven 44-point targets need more than the sheet's content width on a 320-point screen.
  calendar: { marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.xs },
  column: { flex: 1 },
  dayTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  today: { backgroundColor: colors.accentSubtle },
  selected: { backgroundColor: colors.accentFill },
}));
