/** The app's emblem: an airliner, nose up, 100 units long about the origin. */
export const AIRLINER_MARK =
  'M0-50C4.5-50 7-42 7-34V-15L47 11Q49 12.5 49 15V20L7 8V28L19 39Q20 40 20 42V47L0 42L-20 47V42Q-20 40-19 39L-7 28V8L-49 20V15Q-49 12.5-47 11L-7-15V-34C-7-42-4.5-50 0-50Z';
