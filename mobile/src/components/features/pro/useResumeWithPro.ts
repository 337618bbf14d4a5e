import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { takeInterruptedAction } from '../../../hooks/useProGate';
import { i18n } from '../../../i18n';
import { services } from '../../../services/appServices';
import { useTier } from '../../../stores/entitlementStore';
import { toast } from '../../ui';

/** However Pro comes on (a purchase, a restore or a late check), this returns the parent to what they were doing. */
export function useResumeWithPro(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tier = useTier();
  const isWaiting = useRef(false);

  useEffect(() => {
    if (tier === 'free') isWaiting.current = true;
    if (tier === 'free' || !isWaiting.current || !isFocused) return;
    isWaiting.current = false;
    const resume = takeInterruptedAction();
    services().device.haptics.success();
    toast({ message: i18n.t('pro.welcome') });
    navigation.goBack();
    resume?.();
  }, [tier, isFocused, navigation]);

  useEffect(() => () => void takeInterruptedAction(), []);
}
