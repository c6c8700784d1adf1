import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { sortMopSteps } from '../../domain/mop-steps';
import { useAccount } from '../../hooks/useAccount';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { ClothLegend } from './ClothLegend';
import { MopStepCard } from './MopStepCard';

export function HowWeWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { document: company, status } = useDocument(
    'companies',
    useAccount().companyId,
  );
  const cloths = company?.clothColors ?? [];
  const steps = sortMopSteps(company?.mopSteps ?? []);

  return (
    <Screen title={t('material.howWeWork.title')} {...refresh}>
      <LoadState status={status} onRetry={refresh.onRefresh}>
        {cloths.length === 0 && steps.length === 0 && (
          <EmptyState
            illustration="bucket"
            title={t('material.howWeWork.emptyTitle')}
            message={t('material.empty.message')}
          />
        )}
        {cloths.length > 0 && (
          <>
            <SectionTitle title={t('material.howWeWork.cloths')} />
            <ClothLegend cloths={cloths} />
          </>
        )}
        {steps.length > 0 && (
          <SectionTitle title={t('material.howWeWork.mopping')} />
        )}
        {steps.map((step, index) => (
          <MopStepCard key={index} step={step} stepNumber={index + 1} />
        ))}
      </LoadState>
    </Screen>
  );
}
