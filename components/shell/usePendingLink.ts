import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A development build is launched by a URL of the same scheme, which names no route. */
const LINK_PATTERN = /^liwan:\/\/\/?(?!expo-development-client)([^/].*)/;

/** Keeps a link that arrives while no company is open, and follows it once one is. */
export function usePendingLink(isCompanyOpen: boolean): void {
  const url = useLinkingURL();
  const pendingPathRef = useRef<string>(undefined);

  const storeLink = useEffectEvent(() => {
    if (!isCompanyOpen) pendingPathRef.current = url?.match(LINK_PATTERN)?.[1];
  });
  useEffect(() => storeLink(), [url]);

  useEffect(() => {
    if (!isCompanyOpen || !pendingPathRef.current) return;
    router.navigate(`/${pendingPathRef.current}`, { withAnchor: true });
    pendingPathRef.current = undefined;
  }, [isCompanyOpen]);
}
