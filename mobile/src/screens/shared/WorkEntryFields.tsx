import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { CATEGORY_STYLES } from '../../components/careers/categoryStyles';
import { FormTextField, ListGroup, ListRow } from '../../components/ui';
import { getLengthError } from '../../domain/textLength';
import { getYearsError, type WorkEntryValues } from '../../domain/workEntries';
import { limits } from '../../generated/limits';
import { useCareerSearch } from '../../hooks/useCareerSearch';

const MAX_COMPLETION_COUNT = 3;

function getTitleError(title: string): string | undefined {
  if (title.trim() === '') return 'Enter a job title.';
  return getLengthError(title, limits.WorkEntry.title.maxLength);
}

/** The title and years of a job. The title completes from the catalog, but any text is valid. */
export function WorkEntryFields({ form }: { form: UseFormReturn<WorkEntryValues> }): ReactElement {
  const title = useWatch({ control: form.control, name: 'title' });
  const [acceptedTitle, setAcceptedTitle] = useState(title);
  const isCompleting = title !== acceptedTitle;
  const { hasQuery, careers = [] } = useCareerSearch(isCompleting ? title : '', {
    isQueryRequired: true,
  });
  const completions = isCompleting && hasQuery ? careers.slice(0, MAX_COMPLETION_COUNT) : [];

  function acceptTitle(newTitle: string): void {
    form.setValue('title', newTitle, { shouldDirty: true, shouldValidate: true });
    setAcceptedTitle(newTitle);
    form.setFocus('years');
  }

  return (
    <View className="gap-3">
      <FormTextField
        control={form.control}
        name="title"
        rules={{ validate: getTitleError }}
        label="Job title"
        placeholder="Like cashier or volunteer coach"
        autoFocus={acceptedTitle === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => acceptTitle(title)}
      />
      {completions.length > 0 && (
        <ListGroup role="group" aria-label="Suggested titles">
          {completions.map((career) => (
            <ListRow
              key={career.id}
              icon={CATEGORY_STYLES[career.category].icon}
              title={career.title}
              onPress={() => acceptTitle(career.title)}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={form.control}
        name="years"
        rules={{ validate: getYearsError }}
        label="Years"
        placeholder="Like 3, or 0.5 for six months"
        inputMode="decimal"
        onFocus={() => setAcceptedTitle(form.getValues('title'))}
      />
    </View>
  );
}
