import { chunk } from 'es-toolkit/array/chunk';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLAN_DAYS, type PlanDay } from '../../domain/plan/plan-days';
import { getDayStatus, type DayStatus, type PlanProgress } from '../../domain/plan/plan-progress';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const COLUMN_COUNT = 6;
const DAY_ROWS = chunk(PLAN_DAYS, COLUMN_COUNT);
/** The gap between tiles is padding inside each cell, so a touch target is 48 pt wide on a 320 pt screen. */
const CELL_PADDING = 4;
const STATUS_LABELS: Record<DayStatus, string> = { complete: 'completed', current: 'current', incomplete: 'to read' };

interface DayGridProps {
  progress: PlanProgress;
  selectedDay: number;
  onDaySelect: (day: number) => void;
}

export function DayGrid({ progress, selectedDay, onDaySelect }: DayGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="All days" style={styles.grid}>
      {DAY_ROWS.map((planDays, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {planDays.map((planDay) => (
            <DayCell
              key={planDay.day}
              planDay={planDay}
              status={getDayStatus(progress, planDay)}
              isSelected={planDay.day === selectedDay}
              onPress={() => onDaySelect(planDay.day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  planDay: PlanDay;
  status: DayStatus;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ planDay, status, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`Day ${planDay.day}, ${planDay.title}, ${STATUS_LABELS[status]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, styles[status], isSelected && styles.selected]}>
        {status === 'complete' ? (
          <Icon icon={Check} color={isSelected ? 'onAccent' : 'accent'} />
        ) : (
          <AppText
            variant="control"
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.dayNumber}
          >
            {planDay.day}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { margin: -CELL_PADDING },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: CELL_PADDING },
  tile: { height: 50, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile, borderWidth: 1 },
  incomplete: { borderColor: colors.border, backgroundColor: colors.surface },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.surface },
  complete: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dayNumber: { fontSize: 16 },
}));
