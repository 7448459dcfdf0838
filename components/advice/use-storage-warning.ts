import { useTranslation } from 'react-i18next';
import { browser } from '../../services/browser';
import { useAppState } from '../../state/context';

/** How this window could lose the lists and what to do about it, or null if it keeps them. For use in an observer. */
export function useStorageWarning(): string | null {
  const { t } = useTranslation();
  const { outline, sharing } = useAppState();
  if (!browser.keepsLists) return t('advice.notKept');
  if (browser.iosWindow !== 'tab') return null;
  const hasLists = outline.shares.length > 0 || sharing.privateTabs.length > 0;
  return `${t('advice.homeScreen')} ${t(hasLists ? 'advice.moveLists' : 'advice.moveFirst')}`;
}
