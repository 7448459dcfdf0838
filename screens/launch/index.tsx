import { hide as hideSplash } from 'expo-splash-screen';
import { observer } from 'mobx-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../components/layout/message-screen';
import { AppStateContext } from '../../state/context';
import type { LaunchState } from '../../state/launch';

/** Shows its children once the lists are open, and until then says why they are not. */
export const LaunchGate = observer(function LaunchGate({
  launch,
  children,
}: {
  launch: LaunchState;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { step } = launch;
  useEffect(() => {
    if (step.kind !== 'opening') hideSplash();
  }, [step]);

  switch (step.kind) {
    case 'opening':
      return null;
    case 'parked':
      return <MessageScreen message={t('launch.parked')} actionLabel={t('launch.resume')} onAction={step.resume} />;
    case 'failed':
      return <MessageScreen message={step.message} actionLabel={t('common.retry')} onAction={step.retry} />;
    case 'ready':
      return <AppStateContext value={step.state}>{children}</AppStateContext>;
  }
});

export function CrashScreen({ resetError }: { resetError(): void }): ReactNode {
  const { t } = useTranslation();
  return <MessageScreen message={t('launch.crashed')} actionLabel={t('common.retry')} onAction={resetError} />;
}
