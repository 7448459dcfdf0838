import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextField } from '../../state/text-field';
import { FieldInput } from './input';

/** The name that the other members of a share see. */
export function NameInput(props: { field: TextField; onBlur?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldInput label={t('share.yourName')} placeholder={t('share.yourNameHint')} autoCapitalize="words" {...props} />
  );
}
