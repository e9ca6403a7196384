import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../ui/confirm-dialog';

/** While mounted, asks before the header's Back, Android's Back or the iOS swipe closes the screen. */
export function LeaveGuard({ itemName }: { itemName: string }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message={`Your phone couldn’t keep a draft, so your latest changes to this ${itemName} will be lost.`}
      cancelLabel="Keep writing"
      confirmLabel="Leave"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
