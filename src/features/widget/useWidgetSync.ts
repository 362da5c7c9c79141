import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useWidgetBoard } from '../../queries/useWidgetBoard';
import { useServices } from '../../services/useServices';

/**
 * Updates the home-screen widget at launch and whenever its content changes. After a failed update
 * the widget keeps its previous content until the next one.
 */
export function useWidgetSync(): void {
  const { t } = useTranslation();
  const { widget, files } = useServices();
  const board = useWidgetBoard();
  // Until a new board has a snapshot, the widget must not keep showing the previous board.
  const isUnset = board === null || board?.snapshotPath === null;
  const message = t('widget.chooseBoard');
  const { id: boardId, title = '', snapshotPath } = board ?? {};

  useEffect(() => {
    if (isUnset) widget.updateWidget({ kind: 'unset', message }).catch(noop);
  }, [isUnset, message, widget]);

  useEffect(() => {
    if (!boardId || !snapshotPath) return;
    const snapshotUri = files.getDocumentUri(snapshotPath);
    widget.updateWidget({ kind: 'board', boardId, title, snapshotUri }).catch(noop);
  }, [boardId, files, snapshotPath, title, widget]);
}
