import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** `currentDate` may lag behind the clock; an edit made after it is taken as the present. */
export function formatEditDate(isoDateTime: string, currentDate: Date): string {
  const date = new Date(isoDateTime);
  const now = date > currentDate ? new Date() : currentDate;
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return `Today, ${format(date, 'h:mm a')}`;
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}
