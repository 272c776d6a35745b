import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Chip } from '../chip';
import { Dialog } from '../dialog';

/** Marks an approximate translation, and explains itself on tap. */
export function RoughLabel(): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const close = (): void => setIsExplaining(false);
  return (
    <>
      <Chip
        variant="warning"
        icon="information-outline"
        label={t('translate.rough')}
        onPress={() => setIsExplaining(true)}
      />
      <Dialog
        isOpen={isExplaining}
        title={t('translate.rough')}
        message={t('translate.roughExplanation')}
        onClose={close}
      >
        <Button label={t('common.ok')} onPress={close} className="mt-2" />
      </Dialog>
    </>
  );
}
