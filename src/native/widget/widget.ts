import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import PQueue from 'p-queue';

import logoAsset from '../../../assets/app-icon/widget-logo.png';
import { formatAppLink } from '../../domain/appLink';
import type { Widget, WidgetContent } from '../../services/widget';
import { getAssetFileUri } from '../assetFile';
import { fileStore } from '../fileStore';
import { boardWidget } from './boardWidget';
import { type BoardWidgetProps, INITIAL_PROPS } from './boardWidgetProps';

// Concurrent updates would delete each other's image.
const updateQueue = new PQueue({ concurrency: 1 });

export const widget: Widget = {
  updateWidget: (content) => updateQueue.add(() => replaceContent(content)),
};

/** Copies the image under a new name first, so the widget never reads a partly written file. */
async function replaceContent(content: WidgetContent): Promise<void> {
  if (!widgetsDirectory) throw new Error('widgetsDirectory is unset; check the iOS app group');
  const sourceUri =
    content.kind === 'board' ? content.snapshotUri : await getAssetFileUri(logoAsset);
  const imageName = randomUUID() + Paths.extname(sourceUri);
  const imageUri = Paths.join(widgetsDirectory, imageName);

  await fileStore.copyFile(sourceUri, imageUri);
  boardWidget.updateSnapshot(createProps(content, imageUri));

  for (const name of await fileStore.listFileNames(widgetsDirectory)) {
    if (name !== imageName) await fileStore.deleteFile(Paths.join(widgetsDirectory, name));
  }
}

function createProps(content: WidgetContent, imageUri: string): BoardWidgetProps {
  if (content.kind === 'unset') return { ...INITIAL_PROPS, label: content.message, imageUri };
  const url = formatAppLink({ kind: 'board', boardId: content.boardId });
  return { kind: 'board', url, label: content.title, imageUri };
}
