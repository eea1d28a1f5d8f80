import { expectedDeparture, t, type Board, type Departure } from '@halto/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Remote } from '../../../api';
import { Notices, QueryState } from '../../../components/common';
import { Banner, EmptyState, List, Text } from '../../../components/ui';
import { useFontScale, useIsCurrent, useNow } from '../../../hooks';
import { otherDay } from '../../../utils';
import { boardDays } from '../utils/boardDays';
import { DepartureRow } from './DepartureRow';

const SMALL_PHONE = { width: 360, height: 740 };
const BADGE_FRAME_WIDTH = 36;
const BADGE_LETTER_WIDTH = 8;

/** Room for the longest line name, or null where there is too little for a column of them. */
function useLineWidth(departures: readonly Departure[]): number | null {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  if (width / fontScale <= SMALL_PHONE.width) return null;

  const letters = Math.max(...departures.map(({ line }) => line.length));
  return BADGE_FRAME_WIDTH + letters * BADGE_LETTER_WIDTH * fontScale;
}

function Rows({
  departures,
  preview,
  isCurrent,
  onOpenRun,
}: Pick<DepartureBoardProps, 'onOpenRun'> & {
  departures: Departure[];
  preview: boolean;
  isCurrent: boolean;
}): ReactElement {
  const now = useNow(60_000);
  const lineWidth = useLineWidth(departures);

  return (
    <>
      {boardDays(departures).map(({ day, rows }, index) => (
        <Fragment key={index}>
          {(index > 0 || otherDay(expectedDeparture(rows[0].departure), now) !== null) && (
            <Text variant="section" role="heading">
              {day}
            </Text>
          )}
          <List>
            {rows.map(({ key, departure, newNotices }) => (
              <DepartureRow
                key={key}
                departure={departure}
                now={now}
                lineWidth={lineWidth}
                isCurrent={isCurrent}
                fullNotices={preview ? [] : newNotices}
                onOpen={onOpenRun && departure.runId ? () => onOpenRun(departure) : undefined}
              />
            ))}
          </List>
        </Fragment>
      ))}
    </>
  );
}

interface DepartureBoardProps {
  board: Remote<Board>;
  /** Only the first few rows, for a part of a screen. */
  preview?: boolean;
  onOpenRun?: (departure: Departure) => void;
}

export function DepartureBoard({
  board,
  preview = false,
  onOpenRun,
}: DepartureBoardProps): ReactElement {
  const previewRows = useWindowDimensions().height <= SMALL_PHONE.height ? 2 : 3;
  const asOf = board.data?.liveAt ?? board.updatedAt;
  const isCurrent = useIsCurrent(board, asOf);
  const Empty = preview ? Banner : EmptyState;

  return (
    <QueryState query={board} asOf={asOf} compact={preview}>
      {({ departures, notices }) => (
        <>
          <Notices notices={notices} />
          {departures.length === 0 ? (
            <Empty
              icon={CalendarOff}
              title={t('departures.none.title')}
              message={t('departures.none.message')}
            />
          ) : (
            <Rows
              departures={preview ? departures.slice(0, previewRows) : departures}
              preview={preview}
              isCurrent={isCurrent}
              onOpenRun={onOpenRun}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
