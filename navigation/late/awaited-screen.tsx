import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { late } from '.';
import { MessageScreen } from '../../components/layout/message-screen';

/** Long enough for an invite to be fetched and its sheet to rise. */
const INVITE_FIRST_MS = 1000;

/** Stands in for a screen that has not arrived, and fetches it. The blank page in index.html shows through. */
export const AwaitedScreen = observer(function AwaitedScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(() => {
    const timer = setTimeout(late.load, isFocused ? 0 : INVITE_FIRST_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  if (!late.hasFailed || !isFocused) return null;
  return <MessageScreen message={t('launch.incomplete')} actionLabel={t('common.retry')} onAction={late.load} />;
});
