import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SheetForm } from '../../../components/profile/SheetForm';
import { ATTRIBUTE_DETAILS, buildTypedFactRequest } from '../../../domain/factAttributes';
import { buildWorkEntry, formatWorkEntry, getCurrentJobValues } from '../../../domain/workEntries';
import { WorkEntryFields } from '../../shared/WorkEntryFields';
import { useFactForm, type FactFormProps } from './useFactForm';

export function CurrentJobFactForm(props: FactFormProps): ReactElement {
  const form = useForm({ defaultValues: getCurrentJobValues(props.fact) });
  const formState = useFactForm(props, form, (values) => {
    const entry = buildWorkEntry(values);
    return {
      ...buildTypedFactRequest('currentJobTitle', entry.title),
      text: formatWorkEntry(entry),
    };
  });
  return (
    <SheetForm title={ATTRIBUTE_DETAILS.currentJobTitle.title} {...formState}>
      <WorkEntryFields form={form} />
    </SheetForm>
  );
}
