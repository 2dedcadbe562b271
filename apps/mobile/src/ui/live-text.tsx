import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';
import { useChangeAnnouncement } from './use-announcement';

/** Text whose changes the screen reader speaks, on both platforms. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  useChangeAnnouncement(props.children);
  return <Text {...props} />;
}
