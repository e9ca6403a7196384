import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { formatCount } from '../../src/domain/count-format';
import type { Reminder, ReminderTrigger } from '../../src/domain/reminder/reminder';
import { buildDailyVersePath } from '../../src/domain/routes';
import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import { AppText } from '../../src/ui/app-text';
import { ListGroup } from '../../src/ui/list-group';
import { ListRow } from '../../src/ui/list-row';
import { SectionHeader } from '../../src/ui/section-header';
import { SwitchRow } from '../../src/ui/switch-row';
import { standIns } from '../stand-ins/preview-services';

interface StandInState {
  isOffline: boolean;
  isPermissionDenied: boolean;
  hasNoVoice: boolean;
  hasExactAlarmSetting: boolean;
  reminders: readonly Reminder[];
  snapshots: readonly WidgetSnapshot[];
}

const POLL_INTERVAL_MS = 200;
const VISIBLE_REMINDER_COUNT = 3;

const { networkMonitor, reminderScheduler, speechEngine, widgetStore } = standIns;

function readStandInState(): StandInState {
  return {
    isOffline: !networkMonitor.isOnline(),
    isPermissionDenied: !reminderScheduler.isPermissionGranted,
    hasNoVoice: !speechEngine.isVoiceInstalled,
    hasExactAlarmSetting: reminderScheduler.hasExactAlarmSetting,
    reminders: reminderScheduler.reminders,
    snapshots: widgetStore.snapshots,
  };
}

function setPermissionDenied(isDenied: boolean): void {
  reminderScheduler.isPermissionGranted = !isDenied;
}

function setVoicesRemoved(areRemoved: boolean): void {
  speechEngine.isVoiceInstalled = !areRemoved;
}

function setExactAlarmSetting(isPresent: boolean): void {
  reminderScheduler.hasExactAlarmSetting = isPresent;
}

function formatTrigger(trigger: ReminderTrigger): string {
  const day = trigger.type === 'daily' ? 'Every day' : trigger.date;
  return `${day} at ${trigger.hour}:${String(trigger.minute).padStart(2, '0')}`;
}

export function StandInPanel(): ReactElement {
  const [{ isOffline, isPermissionDenied, hasNoVoice, hasExactAlarmSetting, reminders, snapshots }, setState] =
    useState(readStandInState);
  useEffect(() => {
    const interval = setInterval(() => setState(readStandInState()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  const [snapshot] = snapshots;

  return (
    <ScrollView>
      <SectionHeader title="Simulated device" />
      <ListGroup>
        <SwitchRow title="Go offline" isOn={isOffline} onToggle={(isOn) => networkMonitor.setOnline(!isOn)} />
        <SwitchRow title="Deny notifications" isOn={isPermissionDenied} onToggle={setPermissionDenied} />
        <SwitchRow title="Remove voices" isOn={hasNoVoice} onToggle={setVoicesRemoved} />
        <SwitchRow title="Android 12 alarms" isOn={hasExactAlarmSetting} onToggle={setExactAlarmSetting} />
      </ListGroup>

      <SectionHeader title="Reminders" trailing={<AppText variant="caption">{reminders.length} scheduled</AppText>} />
      {reminders.length > 0 && (
        <ListGroup>
          {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ id, title, body, trigger, path }) => (
            <ListRow
              key={id}
              title={formatTrigger(trigger)}
              subtitle={`${title}\n${body}`}
              onPress={() => reminderScheduler.emitTap(path)}
            />
          ))}
        </ListGroup>
      )}

      <SectionHeader
        title="Widget"
        trailing={<AppText variant="caption">{formatCount(snapshots.length, 'snapshot')}</AppText>}
      />
      {snapshot && (
        <ListGroup>
          <ListRow
            title={snapshot.reference}
            subtitle={`${snapshot.date}\n${snapshot.teaser}`}
            onPress={() => router.navigate(buildDailyVersePath(snapshot.date))}
          />
        </ListGroup>
      )}
    </ScrollView>
  );
}
