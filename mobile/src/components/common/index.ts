export { DataAge } from './DataAge';
export { LineBadge } from './LineBadge';
export { describeTime, LiveMark, LiveTime } from './LiveTime';
export { MapPreview } from './MapPreview';
export { modeIcon } from './modeIcons';
export { Notices } from './Notices';
export { PlatformBadge } from './PlatformBadge';
export { ErrorBanner, QueryState } from './QueryState';
export { StopRow } from './StopRow';
