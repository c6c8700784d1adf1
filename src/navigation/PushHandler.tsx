import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushMessage } from '../domain/push-message';
import { useAccount } from '../hooks/useAccount';
import { useAppSelector } from '../hooks/useAppSelector';
import { useAppStore } from '../hooks/useAppStore';
import { useQueryStatus } from '../hooks/useQuery';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { startPushRegistration } from '../redux/push/push-registration';
import { selectIsAppCovered } from '../redux/session/session-selectors';
import { listTargetQueries, selectPushRoute } from './push-routes';

/** Mounted once the PIN is set, so that the permission prompt does not interrupt the sign-in. */
export function PushHandler(): null {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const services = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const { userId } = useAccount();
  const isCovered = useAppSelector(selectIsAppCovered);
  const [tappedMessage, setTappedMessage] = useState<PushMessage | null>(null);
  const targetStatus = useQueryStatus(
    tappedMessage ? listTargetQueries(tappedMessage) : [],
  );

  function isTargetShown(message: PushMessage): boolean {
    const route = selectPushRoute(
      store.getState(),
      message,
      services.clock.getNow(),
    );
    const currentRoute = navigation?.getCurrentRoute();
    return (
      currentRoute?.name === route.name &&
      isEqual(currentRoute.params, route.params)
    );
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (
      message.recipientId === userId &&
      !isCovered &&
      !isTargetShown(message)
    ) {
      showToast(t(`push.${message.type}`), 'info');
    }
  });

  const handleTap = useEffectEvent((message: PushMessage) => {
    if (message.recipientId === userId) {
      setTappedMessage(message);
    }
  });

  const openTarget = useEffectEvent((message: PushMessage) => {
    setTappedMessage(null);
    if (!isTargetShown(message)) {
      const { name, params } = selectPushRoute(
        store.getState(),
        message,
        services.clock.getNow(),
      );
      // `navigate` would replace the parameters of a screen of the same name, and with them its input.
      navigation?.dispatch(StackActions.push(name, params));
    }
  });

  useEffect(() => {
    const stopFunctions = [
      startPushRegistration(store, services),
      services.push.onMessage(message => handleMessage(message)),
      services.push.onOpen(message => handleTap(message)),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }, [services, store]);

  useEffect(() => {
    if (tappedMessage && !isCovered && targetStatus !== 'loading') {
      openTarget(tappedMessage);
    }
  }, [isCovered, tappedMessage, targetStatus]);

  return null;
}
