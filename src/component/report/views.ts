import { taxLabel } from '../../api/business/settings';
import { getSubjects, type Subject } from '../../api/report/report';
import { useRead } from '../books/books';
import { useSettings } from '../books/business';
import type { Choice } from '../ui/Choices';

export type ReportView = 'summary' | 'item' | 'day' | Subject;

/** The reports on offer. A shop with no tax, categories or variants sees no key for them. */
export function useViews(): Choice<ReportView>[] {
  const subjects = useRead(['reportSubjects'], getSubjects).data;
  const further: Choice<Subject>[] = [
    { value: 'product', label: 'By product' },
    { value: 'category', label: 'By category' },
    { value: 'tax', label: taxLabel(useSettings()) },
    { value: 'stock', label: 'Stock value' },
  ];
  return [
    { value: 'summary', label: 'Summary' },
    { value: 'item', label: 'By item' },
    { value: 'day', label: 'By day' },
    ...further.filter(({ value }) => subjects?.[value]),
  ];
}
