// These repeat the server's limits, so that the app offers only what it accepts.
export const BUSY_MINUTE_CHOICES = [10, 20, 30] as const;
export const MAX_SPECIAL_DATE_COUNT = 60;
export const MAX_SPECIAL_DATE_DAYS = 400;
export const MAX_SPECIAL_DATE_LABEL_LENGTH = 40;
