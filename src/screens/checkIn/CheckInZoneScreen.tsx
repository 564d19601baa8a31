import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSettingsProblem } from '@/components/checkIn/LocationProblemState';
import {
  Button,
  ChipFilter,
  Column,
  Field,
  IconButton,
  QueryScreen,
  Screen,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useMembership } from '@/hooks/app/useMembership';
import { useAdapters } from '@/hooks/app/useServices';
import { useCheckInRulesQuery } from '@/hooks/checkIn/useCheckInQueries';
import { useLivePosition } from '@/hooks/checkIn/useLivePosition';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import type { ScreenProps } from '@/routes';
import {
  deleteCheckInZoneMutation,
  saveCheckInZoneMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { CheckInZone } from '@/services/api/generated/types.gen';
import { askConfirmation, recordUserInput, showToast } from '@/store/feedback';
import { spacing } from '@/theme';
import { fitViewport, type Coordinates } from '@/utils/geography';

const RADII_M = [100, 200, 500, 1_000, 5_000, 20_000, 100_000];
const DEFAULT_RADIUS_M = 200;

const ZoneEditor = ({
  savedZone,
  onDone,
}: {
  savedZone: CheckInZone | null;
  onDone: () => void;
}) => {
  const { t } = useTranslation(['checkIn', 'common']);
  const { ZoneMap, system } = useAdapters();
  const path = { orgId: useMembership().orgId };
  const position = useLivePosition();
  const [pickedCentre, setPickedCentre] = useState<Coordinates | null>(null);
  const [pickedRadiusM, setPickedRadiusM] = useState<number | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const allowLeave = useDiscardGuard(!!pickedCentre || !!pickedRadiusM);
  const centre = pickedCentre ?? savedZone;
  const radiusM = pickedRadiusM ?? savedZone?.radiusM ?? DEFAULT_RADIUS_M;
  const zone = centre && { lat: centre.lat, lng: centre.lng, radiusM };
  // Rounded to about 100 m, so that GPS jitter does not move the map while the admin pans it.
  const ownArea = position.fix && {
    lat: Number(position.fix.lat.toFixed(3)),
    lng: Number(position.fix.lng.toFixed(3)),
  };

  const handleSaved = () => {
    showToast({ kind: 'success', message: t('common:saved') });
    allowLeave();
    onDone();
  };
  const save = useApiMutation({ ...saveCheckInZoneMutation(), onSuccess: handleSaved });
  const removal = useApiMutation({ ...deleteCheckInZoneMutation(), onSuccess: handleSaved });

  const centreOnOwnPosition = async () => {
    setIsLocating(true);
    const fix = await position.requestFix();
    setIsLocating(false);
    if (typeof fix !== 'string') return setPickedCentre(fix);
    const action = isSettingsProblem(fix)
      ? { label: t('common:openSettings'), onPress: system.openSettings }
      : undefined;
    showToast({ kind: 'error', message: t(`refusals.${fix}.title`), action });
  };

  const confirmRemoval = async () => {
    const isConfirmed = await askConfirmation({
      title: t('zone.remove'),
      message: t('zone.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path });
  };

  const radiusOptions = RADII_M.map(value => ({
    value,
    label: value < 1_000 ? t('metres', { value }) : t('kilometres', { value: value / 1_000 }),
  }));

  return (
    <Screen
      title={t('zone.title')}
      actions={
        savedZone && <IconButton icon={Trash} label={t('zone.remove')} onPress={confirmRemoval} />
      }
      footer={
        <Button
          fill
          label={t('common:save')}
          isDisabled={!zone}
          isBusy={save.isPending}
          onPress={() => zone && save.mutate({ path, body: zone })}
        />
      }
    >
      <View style={styles.map}>
        <ZoneMap
          viewport={fitViewport(zone, zone ? null : ownArea)}
          zone={zone}
          position={position.fix}
          onPress={centre => {
            recordUserInput();
            setPickedCentre(centre);
          }}
        />
      </View>
      <Column style={styles.controls}>
        <Text variant="secondary">{t(zone ? 'zone.moveHint' : 'zone.emptyHint')}</Text>
        <Field label={t('zone.radius')}>
          <ChipFilter options={radiusOptions} value={radiusM} onChange={setPickedRadiusM} />
        </Field>
        <Button
          variant="outline"
          icon={LocateFixed}
          label={t('zone.useOwnPosition')}
          isBusy={isLocating}
          onPress={centreOnOwnPosition}
        />
      </Column>
    </Screen>
  );
};

export const CheckInZoneScreen = ({ navigation }: ScreenProps<'CheckInZone'>) => {
  const { t } = useTranslation('checkIn');

  return (
    <QueryScreen query={useCheckInRulesQuery()} title={t('zone.title')}>
      {rules => <ZoneEditor savedZone={rules.zone} onDone={navigation.goBack} />}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({ map: { flex: 1 }, controls: { padding: spacing.gutter } });
