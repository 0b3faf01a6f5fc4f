import { CODE_LENGTH } from '@brolga/core/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeField } from '../../shared';

/** Six boxes and their button. `confirm(code)` runs as soon as they are full. */
export function CodeEntry({ confirm, autoFocus }) {
  const { t } = useTranslation('auth');
  const boxes = useRef(null);
  const [code, setCode] = useState('');
  const check = useMutation({
    mutationFn: confirm,
    onError(error) {
      if (!error.isRefusal) return;
      boxes.current?.clear();
      boxes.current?.focus();
      setCode('');
    },
  });

  return (
    <>
      <CodeField
        ref={boxes}
        label={t('code.label')}
        autoFocus={autoFocus}
        error={check.error?.message}
        onChange={setCode}
        onFilled={check.mutate}
      />
      <Button
        title={t('code.submit')}
        loading={check.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => check.mutate(code)}
      />
    </>
  );
}
