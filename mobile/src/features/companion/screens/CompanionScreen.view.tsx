import { t, type Journey, type Leg } from '@halto/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Remote } from '../../../api';
import { LateAlertsNotice, QueryState } from '../../../components/common';
import { Banner, Button, EmptyState, IconButton, Row, Screen } from '../../../components/ui';
import { useIsCurrent } from '../../../hooks';
import { knownSince, placeName } from '../../../utils';
import { disruptionsOf, type Disruption, type Whereabouts } from '../../../whereabouts';
import { ActionPanel } from '../components/ActionPanel';
import { WhatComesNext } from '../components/WhatComesNext';
import { useStyles } from './CompanionScreen.styles';

interface CompanionScreenViewProps {
  /** Null with no journey under way. */
  whereabouts: Whereabouts | null;
  /** How the last attempt to refresh the journey went. */
  refresh: Pick<Remote<Journey>, 'error' | 'fetching' | 'retry'>;
  isVoiceOn: boolean;
  areNotificationsOff: boolean;
  onToggleVoice: () => void;
  onOpenSettings: () => void;
  onFindAnotherWay: () => void;
  onConfirmAboard: (ride: Leg) => void;
  onHide: () => void;
  onEnd: () => void;
  onDone: () => void;
}

function Controls({ isVoiceOn, onToggleVoice, onHide }: CompanionScreenViewProps): ReactElement {
  const styles = useStyles();

  return (
    <Row spread style={styles.controls}>
      <IconButton icon={ChevronDown} label={t('companion.hide')} color="white" onPress={onHide} />
      <IconButton
        icon={isVoiceOn ? Volume2 : VolumeX}
        label={isVoiceOn ? t('companion.voiceOff') : t('companion.voiceOn')}
        color="white"
        onPress={onToggleVoice}
      />
    </Row>
  );
}

function NoJourney(): ReactElement {
  return (
    <Screen title={t('companion.title')}>
      <EmptyState
        icon={Navigation}
        title={t('companion.over.title')}
        message={t('companion.over.message')}
      />
    </Screen>
  );
}

function Arrived({ place, onDone }: CompanionScreenViewProps & { place: string }): ReactElement {
  return (
    <Screen
      title={t('companion.title')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState icon={Flag} tone="good" title={t('companion.arrived')} message={place} />
    </Screen>
  );
}

function Trouble({
  disruption: { kind, ride, tone, title, fallback },
  onFindAnotherWay,
  onConfirmAboard,
}: CompanionScreenViewProps & { disruption: Disruption }): ReactElement {
  return (
    <Banner tone={tone} title={title} message={fallback}>
      <Button
        label={t('journey.findAnotherWay')}
        variant="secondary"
        compact
        onPress={onFindAnotherWay}
      />
      {kind === 'leftBehind' && (
        <Button
          label={t('companion.confirmAboard')}
          variant="link"
          onPress={() => onConfirmAboard(ride)}
        />
      )}
    </Banner>
  );
}

export function CompanionScreenView(props: CompanionScreenViewProps): ReactElement {
  const styles = useStyles();
  const { whereabouts, refresh } = props;
  const updatedAt = whereabouts && knownSince([whereabouts.journey], null);
  const isCurrent = useIsCurrent(refresh, updatedAt);
  if (!whereabouts) return <NoJourney />;

  const { journey, stage, ride } = whereabouts;
  if (stage.kind === 'arrived') return <Arrived {...props} place={placeName(stage.leg.to)} />;

  const disruption = disruptionsOf(whereabouts).at(0);

  const hero = (
    <View style={styles.hero}>
      <Controls {...props} />
      <ActionPanel whereabouts={whereabouts} isCurrent={isCurrent} />
    </View>
  );
  const footer = (
    <Row wrap style={styles.footer}>
      {ride && !disruption && (
        <Button
          label={t('journey.findAnotherWay')}
          variant="link"
          onPress={props.onFindAnotherWay}
        />
      )}
      <Button label={t('companion.end.button')} variant="link" onPress={props.onEnd} />
    </Row>
  );

  return (
    <Screen hero={hero} footer={footer}>
      {disruption && <Trouble {...props} disruption={disruption} />}
      {ride && <QueryState query={{ ...refresh, data: journey, updatedAt }} />}
      {!props.areNotificationsOff && <LateAlertsNotice alerts="cues" />}
      <WhatComesNext whereabouts={whereabouts} isCurrent={isCurrent} />
      {props.areNotificationsOff && (
        <Banner
          icon={BellOff}
          title={t('companion.notificationsOff.title')}
          message={t('companion.notificationsOff.message')}
          action={{
            label: t('companion.notificationsOff.settings'),
            onPress: props.onOpenSettings,
          }}
        />
      )}
    </Screen>
  );
}
