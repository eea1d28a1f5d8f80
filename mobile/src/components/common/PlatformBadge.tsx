import type { Vehicle } from '@halto/contract';
import type { ReactElement } from 'react';
import { formatPlatform } from '../../utils';
import { Badge } from '../ui';

interface PlatformBadgeProps {
  platform: string | null | undefined;
  former?: string;
  vehicle: Vehicle | undefined;
}

export function PlatformBadge({
  platform,
  former,
  vehicle,
}: PlatformBadgeProps): ReactElement | null {
  if (!platform) return null;
  return (
    <Badge
      label={formatPlatform(platform, former, vehicle)}
      tone={former ? 'warning' : 'neutral'}
    />
  );
}
