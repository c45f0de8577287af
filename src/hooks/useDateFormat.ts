import { useMemo } from 'react';

import { createDateFormat, type DateFormat } from '@/domain/dateFormat';

import { useServices } from './useServices';

/** Returns functions that format dates in the phone's locale. */
export function useDateFormat(): DateFormat {
  const { locale } = useServices().device;
  return useMemo(() => createDateFormat(locale), [locale]);
}
