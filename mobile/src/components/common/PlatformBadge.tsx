import type { ReactElement } from 'react';
import { formatPlatform } from '../../utils';
import { Badge } from '../ui';

interface PlatformBadgeProps {
  platform: string | null | undefined;
  former?: string;
}

export function PlatformBadge({ platform, former }: PlatformBadgeProps): ReactElement | null {
  if (!platform) return null;
  return <Badge label={formatPlatform(platform, former)} tone={former ? 'warning' : 'neutral'} />;
}
