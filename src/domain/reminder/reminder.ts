/** `hour` and `minute` are local wall-clock time. `date` is a local calendar date, as YYYY-MM-DD. */
export type ReminderTrigger =
  { type: 'daily'; hour: number; minute: number } | { type: 'dated'; date: string; hour: number; minute: number };

export interface Reminder {
  /** Scheduling an `id` that is already scheduled replaces that reminder. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: ReminderTrigger;
}
