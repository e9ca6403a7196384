/** The platform's time picker. It is shown while it is mounted: inline on iOS, and as a dialog on Android. */
export interface TimePickerProps {
  /** HH:mm */
  time: string;
  colorScheme: 'light' | 'dark';
  onTimeChange: (time: string) => void;
  /** Called when a dialog picker closes. The parent then unmounts the picker. */
  onDismiss: () => void;
}
