export const MAX_COLLECTION_NAME_LENGTH = 60;
export const MAX_CATALOG_NAME_LENGTH = 80;
export const MAX_SEAT_LABEL_LENGTH = 80;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_SCORE = 999;
export const MIN_DATE = '1850-01-01';
export const MAX_DATE = '2199-12-31';
