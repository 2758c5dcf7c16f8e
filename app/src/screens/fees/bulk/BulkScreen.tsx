import type { Endpoint } from '@talaan/core/api/endpoint';
import { text } from '@talaan/core/common/fields';
import type { Audience } from '@talaan/core/fees/bulk';
import { sectionsApi } from '@talaan/core/school/api';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Card } from '../../../components/Card';
import type { Option } from '../../../components/Choices';
import { FormScreen } from '../../../components/form/FormScreen';
import { SelectField } from '../../../components/form/pickedFields';
import { useSavingForm } from '../../../components/form/useSavingForm';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';
import { BulkPreview, type BulkPlan } from './BulkPreview';

function useAudiences(yearId: string | undefined): (Option<string> & { filter?: Partial<Audience> })[] {
  const { t } = useTranslation();
  const format = useFormat();
  const sections = useRead(sectionsApi.list, { yearId }).data ?? [];
  const levels = [...new Set(sections.map(({ gradeLevel }) => gradeLevel))];
  return [
    ...levels.flatMap((gradeLevel) => [
      {
        value: gradeLevel,
        label: t('fees.wholeLevel', { level: format.level(gradeLevel) }),
        filter: { gradeLevel },
      },
      ...sections
        .filter((section) => section.gradeLevel === gradeLevel)
        .map(({ id, name }) => ({
          value: id,
          label: format.placement({ gradeLevel, sectionName: name }),
          filter: { sectionId: id },
        })),
    ]),
    { value: 'school', label: t('fees.wholeSchool') },
  ];
}

interface Props<Schema extends z.ZodObject> {
  work: BulkPlan['work'];
  api: { preview: Endpoint; save: Endpoint };
  schema: Schema;
  blank: FieldValues;
  /** What the preview asks the server about, and what it shows of the form. */
  planOf: (checked: z.output<Schema>) => Pick<BulkPlan, 'asked' | 'name' | 'detail' | 'amount'>;
  children: ReactNode;
}

/** One record for many students: a form, then a preview of who gets it. */
export function BulkScreen<Schema extends z.ZodObject>({
  work,
  api,
  schema,
  blank,
  planOf,
  children,
}: Props<Schema>) {
  const { t } = useTranslation();
  const { year, yearId } = useYear();
  const audiences = useAudiences(yearId);
  const [plan, setPlan] = useState<BulkPlan>();
  const [editing, setEditing] = useState(true);

  const form = useSavingForm({
    schema: (schema as z.ZodObject).safeExtend({ audience: text(40) }),
    values: blank,
    async save({ audience, ...checked }) {
      const { label, filter } = audiences.find(({ value }) => value === audience)!;
      const { asked, ...shown } = planOf(checked as z.output<Schema>);
      const subtitle = dotted(label, year?.label);
      setPlan({
        ...shown,
        work,
        api,
        subtitle,
        asked: { ...asked, ...filter, yearId },
        sent: { ...checked, yearId },
      });
      setEditing(false);
    },
  });
  const leave = useLeaveGuard(form.changed || !!plan);

  if (plan && !editing) return <BulkPreview plan={plan} onEdit={() => setEditing(true)} onSaved={leave} />;
  return (
    <FormScreen form={form} title={t(`fees.${work}`)} subtitle={year?.label} submitLabel={t('fees.preview')}>
      <Card>
        <SelectField
          name="audience"
          label={t('fees.audience')}
          options={audiences.map(({ value, label }) => ({ value, label }))}
        />
        {children}
      </Card>
    </FormScreen>
  );
}
