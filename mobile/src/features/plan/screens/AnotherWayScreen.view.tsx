import { t } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { modeIcon } from '../../../components/common';
import { Banner, ChipGroup, Screen, type IconSource } from '../../../components/ui';
import {
  describeCancelledRun,
  formatArrival,
  formatTime,
  isMyLocation,
  placeName,
} from '../../../utils';
import { disruptionsOf, type Start, type Whereabouts } from '../../../whereabouts';
import { describeStart, dueAt } from '../utils/wayWords';
import { styles } from './AnotherWayScreen.styles';

interface AnotherWayScreenViewProps {
  whereabouts: Whereabouts;
  /** The app's guess comes first. */
  starts: Start[];
  start: Start;
  onCorrect: (kind: Start['kind']) => void;
  /** The ways from `start`. */
  children: ReactNode;
}

function iconOf({ kind, leg }: Start): IconSource {
  if (kind === 'aboard') return modeIcon(leg);
  return kind === 'onFoot' ? LocateFixed : MapPin;
}

function subtitleOf(start: Start, now: number): string {
  const time = formatTime(new Date(start.kind === 'onFoot' ? start.at : now));
  if (start.kind === 'aboard') return t('plan.way.now', { time });

  const place = start.kind === 'onFoot' ? start.place : start.leg.from;
  const values = { place: placeName(place), time };
  if (start.kind === 'notSetOff')
    return t(isMyLocation(place) ? 'plan.way.fromStart' : 'plan.way.fromPlace', values);
  return t(isMyLocation(place) ? 'plan.way.fromHereAt' : 'plan.way.fromPlaceAt', values);
}

export function AnotherWayScreenView(props: AnotherWayScreenViewProps): ReactElement {
  const { whereabouts, starts, start } = props;
  const { legs } = whereabouts.journey;
  const disruption = disruptionsOf(whereabouts).find(
    ({ kind }) => kind !== 'leftBehind' || start.kind !== 'aboard',
  );
  const options = starts.map(one => ({
    value: one.kind,
    label: describeStart(one, starts[0]),
    icon: iconOf(one),
  }));

  return (
    <Screen
      title={t('plan.way.title', { place: placeName(legs[legs.length - 1].to) })}
      subtitle={subtitleOf(start, whereabouts.now)}
      toolbar={
        starts.length > 1 && (
          <View style={styles.starts}>
            <ChipGroup
              label={t('plan.start.title')}
              options={options}
              value={start.kind}
              onChange={props.onCorrect}
            />
          </View>
        )
      }
    >
      {disruption && (
        <Banner
          tone={disruption.tone}
          title={
            disruption.ride.cancelled ? describeCancelledRun(disruption.ride) : disruption.title
          }
          message={t('plan.way.due', {
            time: formatArrival(dueAt(whereabouts.journey)),
          })}
        />
      )}
      {props.children}
    </Screen>
  );
}
