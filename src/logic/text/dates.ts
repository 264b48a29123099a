import dayjs from 'dayjs';

export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('D MMM YYYY');
}

export function formatTimeOfDay(date: Date | string): string {
  return dayjs(date).format('HH:mm');
}

export function formatMonth(isoDate: string): string {
  return dayjs(isoDate).format('MMMM YYYY');
}

export function formatRelativeDate(isoDate: string, epochMs: number): string {
  const date = dayjs(isoDate);
  const now = dayjs(epochMs);
  if (date.isSame(now, 'day')) return `Today, ${formatTimeOfDay(isoDate)}`;
  if (date.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.isSame(now, 'year') ? date.format('D MMM') : formatDate(isoDate);
}
