/** Text limits count UTF-16 code units. */
export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_REASON_LENGTH = 1_000;
export const MAX_NOTE_LENGTH = 50_000;
export const MAX_LIST_ITEM_COUNT = 200;

export const MIN_APPOINTMENT_MINUTES = 5;
export const MAX_APPOINTMENT_MINUTES = 480;

export const MAX_PRESCRIPTION_DAYS = 3_650;

export const MEGABYTE_BYTES = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 20 * MEGABYTE_BYTES;

/** Inclusive limits, in mmHg, beats per minute, kg and mmol/L. */
export const MEASUREMENT_LIMITS = {
  systolic: {min: 50, max: 260},
  diastolic: {min: 30, max: 160},
  pulse: {min: 30, max: 220},
  weight_kg: {min: 0.5, max: 300},
  glucose_mmol: {min: 0.5, max: 35},
} as const;

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BODY_BYTES = 5 * MEGABYTE_BYTES;

/** A page ends at whichever of these two limits it reaches first. */
export const MAX_SYNC_PAGE_ROW_COUNT = 2_000;
export const MAX_SYNC_PAGE_BYTES = MEGABYTE_BYTES;

export const MAX_SYNC_WINDOW_DAYS = 93;
export const MAX_CHART_PATIENT_COUNT = 100;
export const MAX_HISTORY_PAGE_ENTRY_COUNT = 200;
