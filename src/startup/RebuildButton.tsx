import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/useServices';
import { rebuildDatabase } from '../storage/rebuildDatabase';
import { AnnouncedText } from '../ui/AnnouncedText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useExclusiveAction } from '../ui/useExclusiveAction';

/** Recovers the stickers from their image files when the database is missing. */
export function RebuildButton({ onRebuilt }: { onRebuilt: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [startRebuild, isRebuilding] = useExclusiveAction(() =>
    rebuildDatabase(services).then(onRebuilt, () => setHasFailed(true)),
  );

  return (
    <>
      <Button
        variant="secondary"
        label={t('common.failure.missingDatabase.rebuild')}
        isBusy={isRebuilding}
        onPress={startRebuild}
      />
      {hasFailed ? (
        <AnnouncedText variant="label" color="danger" isCentered>
          {t('common.notEnoughStorage')}
        </AnnouncedText>
      ) : (
        <Text variant="footnote" color="textSecondary" isCentered>
          {t('common.failure.missingDatabase.rebuildNote')}
        </Text>
      )}
    </>
  );
}
