import { observer } from 'mobx-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../core/model/limits';
import { useAppState } from '../../state/context';
import type { StoreNameRequest } from '../../state/dialogs';
import { explain } from '../../state/notices';
import { TextField } from '../../state/text-field';
import { Button } from '../controls/button';
import { FieldInput } from '../controls/input';

export const StoreNameForm = observer(function StoreNameForm({ request }: { request: StoreNameRequest }) {
  const { t } = useTranslation();
  const { dialogs } = useAppState();
  const [name] = useState(() => new TextField(request.initial, { limit: LIMITS.storeName, required: true }));
  const [refusal, setRefusal] = useState<{ text: string; reason: string } | null>(null);
  const refuse = (reason: string): void => setRefusal({ text: name.text, reason });
  const submit = (): void => {
    if (name.error) return refuse(name.error);
    request.save(name.value).then(
      () => dialogs.finish(request),
      (error: unknown) => refuse(explain(error)),
    );
  };
  // An empty field is not an error until it is submitted.
  const error = refusal?.text === name.text ? refusal.reason : name.value && name.error;
  return (
    <>
      <FieldInput
        label={t('store.name')}
        field={name}
        error={error}
        isHandwritten
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Button label={request.submitLabel} onPress={submit} />
    </>
  );
});
