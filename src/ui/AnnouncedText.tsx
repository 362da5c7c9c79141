import type { ComponentProps } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A status or an error that screen readers read out when it appears or changes. */
export function AnnouncedText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
