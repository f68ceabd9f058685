import type { ReactElement } from 'react';
import { RememberedFacts } from '../../components/onboarding/RememberedFacts';
import { SalaryField } from '../../components/profile/SalaryField';
import { ListGroup, SectionHeader } from '../../components/ui';
import { findTypedFact } from '../../domain/factAttributes';
import { formatDollars } from '../../domain/salary';
import { AttributeField } from './AttributeField';
import type { StepProps } from './useOnboardingForm';
import { WorkEntryList } from './WorkEntryList';

export function WorkStep({ form, facts }: StepProps): ReactElement {
  const salaryFact = findTypedFact(facts, 'minSalary');
  const savedSalary = salaryFact && formatDollars(Number(salaryFact.value));
  return (
    <>
      <RememberedFacts facts={facts.filter(({ category }) => category === 'experience')} />
      <WorkEntryList form={form} facts={facts} />
      <SectionHeader title="What do you need next?" />
      <SalaryField
        control={form.control}
        name="minSalary"
        // Focus scrolls the error into view when the server's answer reopens this step.
        autoFocus={form.formState.errors.minSalary !== undefined}
        {...(savedSalary && {
          placeholder: savedSalary,
          hint: `It stays at ${savedSalary} a year unless you enter a new amount.`,
        })}
      />
      <ListGroup className="mt-4">
        <AttributeField form={form} facts={facts} attribute="maxTrainingMonths" />
      </ListGroup>
    </>
  );
}
