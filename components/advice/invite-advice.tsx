import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { browser } from '../../services/browser';
import { Advice } from './advice';

/** On the Join screen: how this window could lose the list, and how to carry the invite to one that will not. */
export function InviteAdvice({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  if (!browser.keepsLists) return <Advice text={t('advice.notKeptInvite')} />;
  if (browser.iosWindow !== 'tab') return null;
  const label = t(isCopied ? 'advice.copied' : 'advice.copyInvite');
  return (
    <Advice
      text={t('advice.homeScreenInvite')}
      action={{ label, onPress: () => setStringAsync(link).then(setIsCopied) }}
    />
  );
}
