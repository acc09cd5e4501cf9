/** Ordered so that consecutive activities get colours that are easy to tell apart. */
export const ACTIVITY_COLORS = [
  { name: 'Blue', value: '#2563EB' },
  { name: 'Violet', value: '#7C3AED' },
  { name: 'Amber', value: '#D97706' },
  { name: 'Emerald', value: '#059669' },
  { name: 'Pink', value: '#DB2777' },
  { name: 'Cyan', value: '#0891B2' },
  { name: 'Red', value: '#DC2626' },
  { name: 'Lime', value: '#65A30D' },
  { name: 'Fuchsia', value: '#C026D3' },
  { name: 'Orange', value: '#EA580C' },
  { name: 'Teal', value: '#0F766E' },
  { name: 'Indigo', value: '#4F46E5' },
  { name: 'Gold', value: '#A16207' },
  { name: 'Sky', value: '#0369A1' },
  { name: 'Crimson', value: '#BE123C' },
  { name: 'Green', value: '#15803D' },
  { name: 'Brown', value: '#92552F' },
  { name: 'Slate', value: '#64748B' },
] as const;

export const DELETED_ACTIVITY_COLOR = '#6B7280';
