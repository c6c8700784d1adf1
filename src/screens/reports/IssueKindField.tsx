import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/form/FormField';
import { REPORT_KIND_APPEARANCES } from '../../components/report-appearance';
import { ISSUE_KINDS } from '../../domain/report-input';
import type { ReportKind } from '../../domain/schemas/report';

interface IssueKindFieldProps {
  value: ReportKind | null;
  error?: string;
  onChange(kind: ReportKind): void;
}

export function IssueKindField({
  value,
  error,
  onChange,
}: IssueKindFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('reports.form.kind');
  return (
    <FormField label={label} error={error}>
      <ChipGroup layout="fill" role="radiogroup" accessibilityLabel={label}>
        {ISSUE_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`reports.kinds.${kind}`)}
            icon={REPORT_KIND_APPEARANCES[kind].icon}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
