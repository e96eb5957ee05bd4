// Where a link that means nothing ends up.

import { useTranslation } from 'react-i18next';
import { NotAvailable } from '../components/states/QueryState';
import { Screen } from '../components/frame/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NotAvailable />
    </Screen>
  );
}
