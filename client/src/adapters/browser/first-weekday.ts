const ISO_MONDAY = 1;

/** Some browsers lack `getWeekInfo`. */
type Locale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** expo-localization reports no first weekday in browsers. */
export function getFirstWeekday(): number {
  const locale: Locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? ISO_MONDAY) % 7;
}
