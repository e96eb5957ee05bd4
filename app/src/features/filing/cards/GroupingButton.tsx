// Chooses between albums by place, by day and by month.

import { groupings, type Grouping } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '../../../components/controls/FilterButton';

type Props = { value: Grouping; onChange: (grouping: Grouping) => void };

export function GroupingButton(props: Props) {
  const { t } = useTranslation();
  const options = groupings.map((value) => ({ value, label: t(`filing.proposal.by.${value}`) }));
  return <FilterButton label={t('filing.proposal.grouping')} options={options} {...props} />;
}
